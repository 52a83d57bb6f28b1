import type {Links} from '@tsumoreshi/app/src/services/device/links';
import {changeControls, useControl} from '../controls';
import {showSystemSheet} from './system-sheet';

function CameraPermission() {
  return (
    <label className="flex items-center justify-between p-4">
      Allow the camera
      <input
        type="checkbox"
        className="size-6 accent-accent"
        checked={useControl('camera') === 'granted'}
        onChange={({target}) =>
          changeControls({camera: target.checked ? 'granted' : 'refused'})
        }
      />
    </label>
  );
}

export const links: Links = {
  async openInBrowser(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSettings() {
    void showSystemSheet('Phone settings', () => <CameraPermission />);
  },
};
