import type { InvitePageText } from './invitePageText';

export const PAGE_STYLE = `
*{box-sizing:border-box;margin:0}
body{min-height:100vh;padding:20px;color:#fff;background:linear-gradient(#098462,#017BB6);
  font:16px/1.5 system-ui,"PingFang SC","Noto Sans CJK SC","Microsoft YaHei",sans-serif}
main{max-width:420px;margin:0 auto}
header{padding:20px 0 24px;text-align:center}
header svg{display:block;width:88px;height:88px;margin:0 auto 8px;padding:14px;border-radius:50%;background:#ffffff24}
header b{font-size:18px;letter-spacing:2px}
h1{margin:12px 0 4px;font-size:22px;line-height:1.35}
h2{font-size:16px}
section,aside{margin-bottom:12px;padding:20px;border-radius:24px;color:#0F172A;background:#fff}
aside{position:relative;padding:16px;border-radius:16px 4px 16px 16px;color:#9A3412;background:#FFF7ED}
aside::before{content:"";position:absolute;top:-10px;right:4px;border:10px solid transparent;border-top:0;border-bottom-color:#FFF7ED}
aside p,section p{font-size:14px}
section p{color:#475569}
.label{text-align:center}
#code{display:block;margin:8px 0 16px;padding:12px 0 12px 8px;border-radius:16px;color:#00623F;background:#ECFDF5;
  font:700 32px/1.4 ui-monospace,Menlo,Consolas,monospace;letter-spacing:8px;text-align:center;-webkit-user-select:all;user-select:all}
.button{display:block;width:100%;min-height:52px;margin-top:12px;padding:12px;border:2px solid #008154;border-radius:16px;
  color:#008154;background:#fff;font:inherit;font-weight:700;text-align:center;text-decoration:none;cursor:pointer}
.button.primary{color:#fff;background:#008154}
.button:active{opacity:.8}
ol{padding:0;list-style:none;counter-reset:step}
li{display:flex;gap:12px;margin-top:12px;font-size:14px;line-height:24px;counter-increment:step}
li::before{content:counter(step);flex:0 0 24px;height:24px;border-radius:50%;color:#008154;background:#ECFDF5;font-weight:700;text-align:center}
`;

/** Uses `execCommand` because WeChat's Android web view denies `navigator.clipboard`. */
export const PAGE_SCRIPT = `
const copyButton = document.getElementById('copy');
copyButton.addEventListener('click', () => {
  getSelection().selectAllChildren(document.getElementById('code'));
  copyButton.textContent = document.execCommand('copy') ? copyButton.dataset.success : copyButton.dataset.failure;
});
`;

const MARK = `<svg viewBox="0 0 100 100" aria-hidden="true" fill="none" stroke-width="4" stroke-linecap="round">
<path fill="#fff" d="M52 43C52 53 71 60 71 75C71 86.5 61.6 95 50 95C38.4 95 29 86.5 29 75C29 60 48 53 48 43Z"/>
<path stroke="#fff" d="M50 54V44C50 36 54 30 62 23M50 46C50 40 45 35 38 30"/>
<path stroke="#008154" d="M37.5 75C37.5 81 41.5 85.5 47 86.7"/>
<path fill="#6EE7B7" d="M45 36C31 40 19 32 16 17C32 14 45 21 45 36ZM54.5 31C52 15 65 3 84 5C84 23 72 35 54.5 31Z"/></svg>`;

interface PageParts {
  title: string;
  notice: string;
  content: string;
}

function renderDocument(text: InvitePageText, { title, notice, content }: PageParts): string {
  return `<!doctype html>
<html lang="${text.languageTag}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex">
<meta name="description" content="${text.description}">
<link rel="icon" href="data:,">
<title>${title} · ${text.appName}</title>
<style>${PAGE_STYLE}</style>
</head>
<body><main>
${notice}
<header>${MARK}<b>${text.appName}</b><h1>${title}</h1><p>${text.description}</p></header>
${content}
</main></body>
</html>`;
}

interface Invite {
  /** A validated invite code. It is interpolated without escaping. */
  code: string;
  appLink: string;
  isWeChat: boolean;
}

export function renderInvitePage(text: InvitePageText, { code, appLink, isWeChat }: Invite): string {
  // WeChat blocks custom schemes, so Copy is the primary action there.
  const openLink = `<a class="button${isWeChat ? '' : ' primary'}" href="${encodeURI(appLink)}">${text.openApp}</a>`;
  const copyButton = `<button class="button${isWeChat ? ' primary' : ''}" id="copy" aria-live="polite"
    data-success="${text.copied}" data-failure="${text.copyFailed}">${text.copy}</button>`;
  return renderDocument(text, {
    title: text.title,
    notice: isWeChat ? `<aside><b>${text.weChatTitle}</b><p>${text.weChatInstruction}</p></aside>` : '',
    content: `<section>
<p class="label">${text.codeLabel}</p><strong id="code">${code}</strong>
${isWeChat ? copyButton + openLink : openLink + copyButton}
</section>
<section><h2>${text.stepsTitle}</h2><ol>${text.steps.map((step) => `<li>${step}</li>`).join('')}</ol></section>
<script>${PAGE_SCRIPT}</script>`,
  });
}

export function renderInvalidLinkPage(text: InvitePageText): string {
  return renderDocument(text, {
    title: text.invalidTitle,
    notice: '',
    content: `<section>${text.invalidInstruction}</section>`,
  });
}
