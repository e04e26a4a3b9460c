import { expect } from '@playwright/test';

/** Waits for the worker to deliver a message to `email` that has a code and `subject`, and returns the newest code. */
export async function waitForEmailedCode(email, subject = '') {
  async function fetchCode() {
    const response = await fetch(`${process.env.FAKES_URL}/mail/messages?to=${encodeURIComponent(email)}`);
    return (await response.json()).find((message) => message.code && message.subject.includes(subject))?.code;
  }
  await expect.poll(fetchCode).toBeDefined();
  return fetchCode();
}
