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

/** Runs `ask`, and gives the sign-in code that it caused to be mailed to `email`. */
export async function catchCode(site: Site, email: string, ask: () => Promise<unknown>) {
  const newestCode = async () =>
    (await site.mail())
      .filter(({ to }) => to === email)
      .flatMap(({ subject }) => subject.match(/\b\d{6}\b/) ?? [])[0];

  const earlier = await newestCode();
  await ask();
  await expect.poll(newestCode, `a code for ${email}`).not.toBe(earlier);
  return newestCode();
}
