import type { Language } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';

export interface LinkNeeds {
  /** The address at which phones reach this server. */
  publicUrl?: string;
}

/** Addresses, for mail, that open a screen of the app. */
export interface Links {
  toRequest(id: string): string;
}

const WORDS: Record<Language, { open: string; where: string }> = {
  en: { open: 'Open Pataca', where: 'This link works on a phone that has the app.' },
  pt: { open: 'Abrir o Pataca', where: 'Este link funciona no celular que tem o aplicativo.' },
};

const inTheApp = (id: string): string => `pataca://request/${id}`;

function pageLeadingTo(link: string, language: Language): string {
  const { open, where } = WORDS[language];
  return `<!doctype html><html lang="${language}"><title>Pataca</title>
<meta name="viewport" content="width=device-width"><meta http-equiv="refresh" content="0;url=${link}">
<body style="margin:30vh 24px;font:18px system-ui;text-align:center;background:#f3f7f5;color:#14211c">
<a href="${link}" style="display:inline-block;padding:16px 32px;border-radius:16px;background:#0b6b4f;color:#fff;font-weight:700;text-decoration:none">${open}</a>
<p>${where}</p>`;
}

/** Many mail apps let only a web address be tapped, so a page of ours leads on to the app. It looks nothing up. */
export function links({ routes, publicUrl }: Core & LinkNeeds): Links {
  routes.push(
    route('get', '/open/request/:id', 'anyone', ({ pathId, visitor, response }) => {
      response.type('html').send(pageLeadingTo(inTheApp(pathId()), visitor.language));
      return Promise.resolve();
    }),
  );
  return {
    toRequest: (id) => (publicUrl ? `${publicUrl.replace(/\/$/, '')}/open/request/${id}` : inTheApp(id)),
  };
}
