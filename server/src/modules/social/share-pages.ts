// The pages behind the shared links of pins, sets, boards and profiles. Each shows what a guest can see.
import { z } from '@hono/zod-openapi';
import type { Executor } from '../../db/database.ts';
import { renderSharePage, renderUnavailablePage } from '../../html/app-pages.ts';
import { defineRoute } from '../../http/define-route.ts';
import { idSchema } from '../../http/schemas.ts';
import { loadPins } from '../catalog/load-pins.ts';
import { findSet } from '../catalog/pin-groups.ts';
import type { Pin } from '../catalog/schemas.ts';
import { findCollectorProfile } from './collectors.ts';
import { findPublicBoard } from './public-boards.ts';

interface Preview {
  title: string;
  description: string;
  imageUrl: string | null;
}

const describePinCount = (count: number) => `${count} ${count === 1 ? 'pin' : 'pins'}`;
const findImageUrl = (pins: Pin[]) => pins.flatMap((pin) => pin.imageUrls)[0] ?? null;

function defineSharePage(
  noun: string,
  directory: string,
  operationId: string,
  findPreview: (executor: Executor, id: string) => Promise<Preview | undefined>,
) {
  return defineRoute({
    method: 'get',
    path: `/share/${directory}/{id}`,
    operationId,
    summary: `Get the page behind a ${noun}'s link`,
    access: 'guest',
    params: z.object({ id: idSchema }),
    responseMediaType: 'text/html',
    async handle({ database, config }, { params }) {
      const preview = await findPreview(database, params.id);
      if (!preview) return renderUnavailablePage(`This ${noun} isn’t available`);
      return renderSharePage(config.PUBLIC_URL, { ...preview, appPath: `${directory}/${params.id}` });
    },
  });
}

export const sharePageRoutes = [
  defineSharePage('pin', 'pins', 'getPinPage', async (executor, id) => {
    const [pin] = await loadPins(executor, [id]);
    return (
      pin && {
        title: pin.name,
        description: pin.set?.name ?? pin.series?.name ?? 'A pin in the Lanyard catalog',
        imageUrl: findImageUrl([pin]),
      }
    );
  }),
  defineSharePage('set', 'sets', 'getSetPage', async (executor, id) => {
    const set = await findSet(executor, id);
    return (
      set && {
        title: set.name,
        description: `A set of ${describePinCount(set.pinCount)}`,
        imageUrl: findImageUrl(set.previewPins),
      }
    );
  }),
  defineSharePage('board', 'boards', 'getBoardPage', async (executor, id) => {
    const board = await findPublicBoard(executor, undefined, id);
    return (
      board && {
        title: board.name,
        description: `${describePinCount(board.pinCount)} · a board by @${board.owner.handle}`,
        imageUrl: findImageUrl(board.pins),
      }
    );
  }),
  defineSharePage('profile', 'collectors', 'getCollectorPage', async (executor, id) => {
    const profile = await findCollectorProfile(executor, undefined, id);
    return (
      profile && {
        title: profile.displayName,
        description: [`@${profile.handle}`, profile.bio].filter(Boolean).join(' · '),
        imageUrl: profile.avatarUrl,
      }
    );
  }),
];
