const CLOSE_CHECK_INTERVAL_MS = 300;

/** Opens the checkout in a popup, and resolves when the user closes it. */
export const checkout = {
  open: (url) =>
    new Promise((resolve, reject) => {
      const popup = window.open(url, 'checkout', 'width=420,height=640');
      if (!popup) {
        reject(new Error('The browser blocked the checkout popup'));
        return;
      }
      const intervalId = setInterval(() => {
        if (!popup.closed) return;
        clearInterval(intervalId);
        resolve();
      }, CLOSE_CHECK_INTERVAL_MS);
    }),
};
