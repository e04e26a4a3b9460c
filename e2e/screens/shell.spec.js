import { pressButton, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';
import { signInSeedUser } from '../support/users.js';

test('Post sheet', async ({ openApp }) => {
  const page = await openApp({ user: await signInSeedUser('earner') });
  await pressButton(page, 'Post');
  await captureScreen(page, 'post-sheet');
});
