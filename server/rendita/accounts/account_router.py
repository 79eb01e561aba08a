from http import HTTPStatus

from fastapi import APIRouter

from rendita.accounts import users
from rendita.accounts.dependencies import CurrentPrincipal
from rendita.accounts.export import AccountExport, build_account_export
from rendita.accounts.schemas import AccountUpdate, User
from rendita.web.dependencies import DatabaseSession

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(session: DatabaseSession, principal: CurrentPrincipal) -> User:
    return User.model_validate(users.get_user(session, principal.user_id))


@router.patch("")
def update_account(
    session: DatabaseSession, principal: CurrentPrincipal, edit: AccountUpdate
) -> User:
    return User.model_validate(users.update_user(session, principal, edit))


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_account(session: DatabaseSession, principal: CurrentPrincipal) -> None:
    """Revoke all sessions and erase the credentials. The daily sweep removes the other rows."""
    users.delete_user(session, users.get_user(session, principal.user_id, lock=True))


@router.get("/export")
def export_account(session: DatabaseSession, principal: CurrentPrincipal) -> AccountExport:
    return build_account_export(session, principal.user_id)
