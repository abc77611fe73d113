import { COLORS, type Colors } from '@lodgepole/core/design/colors';
import { kebabCase } from 'es-toolkit';

import { buildFaviconUrl } from './favicon';

interface BundleUrls {
  scriptUrl: string;
  styleUrl: string;
}

function buildColorRule(colors: Colors): string {
  const variables = Object.entries(colors).map(([name, value]) => `--${kebabCase(name)}:${value}`);
  return `:root{${variables.join(';')}}`;
}

/** The app's color tokens as CSS variables, such as `--text-muted`. */
export function buildThemeCss(): string {
  return `${buildColorRule(COLORS.light)}@media (prefers-color-scheme:dark){${buildColorRule(COLORS.dark)}}`;
}

/** The same for every share, so a messaging app's link preview learns nothing from it. */
export function buildHtml({ scriptUrl, styleUrl }: BundleUrls): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="referrer" content="no-referrer">
    <meta name="robots" content="noindex, nofollow">
    <meta name="format-detection" content="telephone=no">
    <title>Live share · Lodgepole</title>
    <link rel="icon" href="${buildFaviconUrl(false)}">
    <link rel="stylesheet" href="${styleUrl}">
    <script type="module" src="${scriptUrl}"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript to see where this hiker is.</noscript>
  </body>
</html>`;
}
