// Browsing and searching the catalog. Guests may read all of it.
import { z } from '@hono/zod-openapi';
import { defineRoute } from '../../http/define-route.ts';
import { idSchema } from '../../http/schemas.ts';
import { listPins, listReleaseYears } from './list-pins.ts';
import { getPin } from './load-pins.ts';
import { getGroup, getSet, listGroups, listSets } from './pin-groups.ts';
import * as schemas from './schemas.ts';

export const catalogRoutes = [
  defineRoute({
    method: 'get',
    path: '/pins',
    operationId: 'listPins',
    summary: 'List or search pins',
    access: 'guest',
    query: schemas.pinQuerySchema,
    response: schemas.pinPageSchema,
    handle: ({ database }, { query }) => listPins(database, query),
  }),
  defineRoute({
    method: 'get',
    path: '/pins/{pinId}',
    operationId: 'getPin',
    summary: 'Get a pin',
    access: 'guest',
    params: z.object({ pinId: idSchema }),
    response: schemas.pinSchema,
    handle: ({ database }, { params }) => getPin(database, params.pinId),
  }),
  defineRoute({
    method: 'get',
    path: '/sets',
    operationId: 'listSets',
    summary: 'List or search sets',
    access: 'guest',
    query: schemas.pinSetQuerySchema,
    response: schemas.pinSetPageSchema,
    handle: ({ database }, { query }) => listSets(database, query),
  }),
  defineRoute({
    method: 'get',
    path: '/sets/{setId}',
    operationId: 'getSet',
    summary: 'Get a set',
    access: 'guest',
    params: z.object({ setId: idSchema }),
    response: schemas.pinSetSchema,
    handle: ({ database }, { params }) => getSet(database, params.setId),
  }),
  defineRoute({
    method: 'get',
    path: '/series',
    operationId: 'listSeries',
    summary: 'List or search series',
    access: 'guest',
    query: schemas.groupQuerySchema,
    response: schemas.seriesPageSchema,
    handle: ({ database }, { query }) => listGroups(database, 'series', query),
  }),
  defineRoute({
    method: 'get',
    path: '/series/{seriesId}',
    operationId: 'getSeries',
    summary: 'Get a series',
    access: 'guest',
    params: z.object({ seriesId: idSchema }),
    response: schemas.seriesSchema,
    handle: ({ database }, { params }) => getGroup(database, 'series', params.seriesId),
  }),
  defineRoute({
    method: 'get',
    path: '/characters',
    operationId: 'listCharacters',
    summary: 'List or search characters',
    access: 'guest',
    query: schemas.groupQuerySchema,
    response: schemas.characterPageSchema,
    handle: ({ database }, { query }) => listGroups(database, 'character', query),
  }),
  defineRoute({
    method: 'get',
    path: '/characters/{characterId}',
    operationId: 'getCharacter',
    summary: 'Get a character',
    access: 'guest',
    params: z.object({ characterId: idSchema }),
    response: schemas.characterSchema,
    handle: ({ database }, { params }) => getGroup(database, 'character', params.characterId),
  }),
  defineRoute({
    method: 'get',
    path: '/catalog/years',
    operationId: 'listReleaseYears',
    summary: 'List the years in which pins were released',
    access: 'guest',
    response: schemas.releaseYearPageSchema,
    handle: ({ database }) => listReleaseYears(database),
  }),
];
