import { expect } from '@playwright/test';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** A running Crewlark. */
export interface Site {
  /** Where the app opens. */
  url: string;
  apiUrl: string;
  /** What it has sent, newest first. */
  mail(): Promise<Mail[]>;
}

/** Calls `requestCode`, and returns the sign-in code that is then mailed to `email`. */
export async function catchCode(site: Site, email: string, requestCode: () => Promise<unknown>) {
  const readCodes = async () =>
    (await site.mail())
      .filter(({ to }) => to === email)
      .flatMap(({ subject }) => subject.match(/\b\d{6}\b/) ?? []);

  const earlierCodes = await readCodes();
  await requestCode();
  await expect.poll(readCodes, `a code for ${email}`).not.toEqual(earlierCodes);
  return (await readCodes())[0];
}
