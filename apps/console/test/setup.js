import { cleanup } from '@testing-library/react';
import { afterEach } from 'vitest';

import { endSession } from '../src/api/session';

// jsdom implements neither modal dialogs nor scrolling.
HTMLDialogElement.prototype.showModal = function showModal() {
  this.open = true;
};
HTMLDialogElement.prototype.close = function close() {
  this.open = false;
  this.dispatchEvent(new Event('close'));
};
window.scrollTo = () => {};

afterEach(() => {
  cleanup();
  endSession();
});
