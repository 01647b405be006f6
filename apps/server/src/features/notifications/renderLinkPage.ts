import { renderMailHtml } from '../../services/mail/renderMail';

const LINK_PATH_PATTERN = /^[\w-][\w/-]{0,200}$/;

/** Renders the page behind an e-mail's link. Mail apps do not open a `kinrelay://` link directly. */
export function renderLinkPage(linkPath: string): string {
  const appPath = LINK_PATH_PATTERN.test(linkPath) ? linkPath : 'home';
  return renderMailHtml({
    subject: 'Continue in the app',
    paragraphs: [
      'Opening this page changes nothing. To check in or to answer, open Kinrelay on your phone.',
      'No Kinrelay on this phone yet? Install it from the App Store or Google Play, then sign in with your e-mail address. It is free for people who were invited.',
    ],
    action: { label: 'Open Kinrelay', url: `kinrelay://${appPath}` },
  });
}
