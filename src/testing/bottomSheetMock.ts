const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

/** The library's mock never calls `onDismiss`, on which `Sheet` unmounts its content. */
class BottomSheetModal extends libraryMock.BottomSheetModal {
  dismiss() {
    this.props.onDismiss();
  }
}

module.exports = { ...libraryMock, BottomSheetModal };
