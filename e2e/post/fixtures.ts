import { listen } from '../../dev/tools/listen';
import { test as base } from '../support/fixtures';

export { expect } from '../support/fixtures';

type Answer = (request: Request) => Response | Promise<Response>;

/** The stand-in sites, with a record of what they were asked and room for a test's own pages. */
interface Web {
  origin: string;
  /** Real addresses, in the order in which they arrived. */
  requests: string[];
  answer(url: string, answer: Answer): () => void;
  page(url: string, body: string, title?: string): void;
}

function htmlPage(body: string, title: string): Response {
  const head = `<meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title>`;
  return new Response(
    `<!doctype html><html><head>${head}</head><body style="margin:32px">${body}</body></html>`,
    {
      headers: { 'Content-Type': 'text/html; charset=utf-8' },
    },
  );
}

export const test = base.extend<{ web: Web }>({
  web: async ({ sites }, provide) => {
    const requests: string[] = [];
    const answers = new Map<string, Answer>();
    const server = await listen((request: Request) => {
      const { pathname, search } = new URL(request.url);
      const url = `https:/${pathname}${search}`;
      requests.push(url);
      return answers.get(url)?.(request) ?? fetch(sites.origin + pathname + search);
    });
    await provide({
      origin: server.url,
      requests,
      answer: (url, answer) => {
        answers.set(url, answer);
        return () => answers.delete(url);
      },
      page: (url, body, title = 'A post') => answers.set(url, () => htmlPage(body, title)),
    });
    await server.close();
  },

  app: async ({ app, web }, provide) =>
    provide({ ...app, open: (path, install) => app.open(path, { sitesOrigin: web.origin, ...install }) }),
});
