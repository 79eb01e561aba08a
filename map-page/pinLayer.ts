import { type LatLng, latLng, type Map } from 'leaflet';

import type { MapPin, MapTheme } from '@/features/map/protocol';

import type { Rectangle } from './labelLayout';
import { type MarkerDefinition, MarkerSet } from './markerSet';
import { createGroupElement, getGroupRectangle } from './pinElements';
import { groupPins, type PinGroup } from './pinGroups';

const SELECTED_Z_INDEX_OFFSET = 10_000;

export class PinLayer {
  private readonly markers: MarkerSet;
  private groups: PinGroup[] = [];
  private selectedGroup: PinGroup | undefined;
  /** Part of each marker's key, so that no marker outlives the groups that it was built from. */
  private revision = 0;

  constructor(
    private readonly map: Map,
    private readonly onGroupPress: (pins: MapPin[]) => void,
  ) {
    this.markers = new MarkerSet(map, 'markerPane');
  }

  /** Clusters `pins` for the current zoom level and returns the pixel areas that they cover. */
  layOut(pins: MapPin[]): Rectangle[] {
    this.groups = groupPins(pins, this.map.getZoom());
    this.revision += 1;
    return this.groups.map((group) => {
      const { x, y } = this.map.project([group.lat, group.lon]);
      return getGroupRectangle(group.pins.length, x, y);
    });
  }

  render(theme: MapTheme, selectedPinId: string | null): void {
    this.selectedGroup = this.groups.find(({ pins }) =>
      pins.some(({ id }) => id === selectedPinId),
    );
    this.markers.render(this.groups.map((group, index) => this.defineMarker(group, index, theme)));
  }

  getSelectedPosition(): LatLng | undefined {
    return this.selectedGroup && latLng(this.selectedGroup.lat, this.selectedGroup.lon);
  }

  private defineMarker(group: PinGroup, index: number, theme: MapTheme): MarkerDefinition {
    const isSelected = group === this.selectedGroup;
    return {
      key: [this.revision, index, theme.scheme, isSelected].join(),
      position: latLng(group.lat, group.lon),
      createContent: () => createGroupElement(group.pins, theme.pinStyles, isSelected),
      onPress: () => this.onGroupPress(group.pins),
      zIndexOffset: isSelected ? SELECTED_Z_INDEX_OFFSET : 0,
    };
  }
}
