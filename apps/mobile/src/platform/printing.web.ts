import type { Printing } from './printing';

// Phone browsers go on reading the frame after print() returns, so it stays until the next one.
let lastFrame: HTMLIFrameElement | undefined;

/** In a browser expo-print prints the app itself, so the page gets a frame of its own. */
export const printing: Printing = {
  async print({ html, title }) {
    const frame = document.createElement('iframe');
    Object.assign(frame, { title, srcdoc: html, tabIndex: -1, ariaHidden: 'true' });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    lastFrame?.remove();
    lastFrame = frame;
    await new Promise((loaded) => {
      frame.addEventListener('load', loaded);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
