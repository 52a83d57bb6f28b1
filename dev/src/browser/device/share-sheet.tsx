import type {ShareSheet} from '@tsumoreshi/app/src/services/device/share-sheet';
import {CopyButton} from '../panel/parts';
import {showSystemSheet} from './system-sheet';

export const shareSheet: ShareSheet = {
  async shareCsv(fileName, text) {
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(new Blob([text], {type: 'text/csv'})),
      download: fileName,
    }).click();
    return true;
  },

  async shareText(text) {
    await showSystemSheet('Share', () => (
      <div className="flex flex-col items-end gap-3 p-4">
        <p className="select-all self-stretch whitespace-pre-line">{text}</p>
        <CopyButton text={text} what="the message" />
      </div>
    ));
  },
};
