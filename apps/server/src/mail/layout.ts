import type { Language } from '@crewlark/core';
import { fontFamily, palettes } from '@crewlark/theme';
import escapeHtml from 'escape-html';

const { page, card, text, quiet, outline, tones } = palettes.light;

export const MAIL_LOGO_PATH = '/icon-192.png';

interface LayoutOptions {
  language: Language;
  publicUrl: string;
  heading: string;
  /** Markup, in which the caller has escaped all text. */
  bodyHtml: string;
  footnote: string;
}

/** Wraps `bodyHtml` in the branded layout. Styles are inline, because mail clients drop style sheets. */
export const renderLayout = ({
  language,
  publicUrl,
  heading,
  bodyHtml,
  footnote,
}: LayoutOptions): string =>
  `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:24px 16px;background:${page};color:${text};font:15px/1.5 ${fontFamily},Helvetica,Arial,sans-serif">
  <div style="max-width:480px;margin:0 auto;overflow-wrap:anywhere">
    <p style="margin:0 0 16px;font-size:20px;font-weight:600;color:${tones.blue.ink}">
      <img src="${escapeHtml(new URL(MAIL_LOGO_PATH, publicUrl).href)}" alt="" width="36" height="36" style="vertical-align:middle;border-radius:9px;margin-right:8px">Crewlark
    </p>
    <div style="padding:24px;background:${card};border:1px solid ${outline};border-radius:16px">
      <h1 style="margin:0 0 12px;font-size:20px">${escapeHtml(heading)}</h1>
      ${bodyHtml}
    </div>
    <p style="margin:16px 8px 0;font-size:12px;color:${quiet}">${escapeHtml(footnote)}</p>
  </div>
</body>
</html>`;
