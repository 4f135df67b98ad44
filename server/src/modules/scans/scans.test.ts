// The scan routes, against the fixed-score stand-in.
import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { DAY_MS } from '../../clock.ts';
import type { Page } from '../../http/pagination.ts';
import { MatcherBusyError } from '../../matcher/matcher.ts';
import { createCollector, createImage, createPin, createPinSet } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { getScanImageKey } from './scan-images.ts';
import type { Scan } from './schemas.ts';

const server = await startTestServer();
const { matcher, mediaStore } = server.dependencies;
const photo = await createImage().jpeg().toBuffer();
const anchorPin = await createPin(server, { name: 'Anchor' });
const balloonPin = await createPin(server, { name: 'Balloon' });
await createPin(server, { name: 'Castle' });

async function scanAsNewCollector(content: Uint8Array = photo) {
  const collector = await createCollector(server);
  const response = await collector.upload<Scan>('/scans', content);
  return { collector, response, scan: response.body };
}

afterEach(() => vi.restoreAllMocks());

describe('POST /scans', () => {
  it('returns the matches that score at least 0.40, with their pins', async () => {
    const { scan } = await scanAsNewCollector();
    expect(scan.matches).toEqual([
      { pinId: anchorPin.id, score: 0.91, pin: anchorPin },
      { pinId: balloonPin.id, score: 0.64, pin: balloonPin },
    ]);
  });

  it('rounds a score before applying the minimum', async () => {
    vi.spyOn(matcher, 'findMatches').mockResolvedValue([
      { pinId: anchorPin.id, score: 0.396 },
      { pinId: balloonPin.id, score: 0.394 },
    ]);
    const { scan } = await scanAsNewCollector();
    expect(scan.matches.map((match) => match.score)).toEqual([0.4]);
  });

  it('returns at most 10 matches', async () => {
    const { pins } = await createPinSet(server, 11);
    vi.spyOn(matcher, 'findMatches').mockResolvedValue(pins.map((pin) => ({ pinId: pin.id, score: 0.5 })));
    expect((await scanAsNewCollector()).scan.matches).toHaveLength(10);
  });

  it('refuses a guest', async () => {
    expect((await server.guest.upload('/scans', photo)).status).toBe(401);
  });

  it.each([
    ['image_unsupported', Buffer.from('not an image')],
    ['image_corrupt', photo.subarray(0, 100)],
  ])('answers %s for a bad file', async (code, content) => {
    expect((await scanAsNewCollector(content)).response.error?.code).toBe(code);
  });

  it('refuses the 31st scan of a minute', async () => {
    const collector = await createCollector(server);
    const responses = await Promise.all(Array.from({ length: 31 }, () => collector.upload('/scans', photo)));
    const refusals = responses.filter((response) => response.status !== 200);
    expect(refusals.map((response) => response.error?.code)).toEqual(['rate_limited']);
    expect(Number(refusals[0]?.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('answers 503 with Retry-After when the matcher is busy', async () => {
    vi.spyOn(matcher, 'findMatches').mockRejectedValue(new MatcherBusyError('The queue is full'));
    const { status, error, headers } = (await scanAsNewCollector()).response;
    expect([status, error?.code, headers.get('Retry-After')]).toEqual([503, 'scanner_busy', '2']);
  });
});

describe('recent scans', () => {
  it('pages through only my scans, newest first', async () => {
    await scanAsNewCollector();
    const { collector, scan: olderScan } = await scanAsNewCollector();
    server.clock.advance(1_000);
    const newerScan = (await collector.upload<Scan>('/scans', photo)).body;
    const firstPage = (await collector.get<Page<Scan>>('/scans?limit=1')).body;
    const secondPage = (await collector.get<Page<Scan>>(`/scans?cursor=${firstPage.nextCursor}`)).body;
    expect([firstPage.items, secondPage.items]).toEqual([[newerScan], [olderScan]]);
  });

  it.each(['', '/image'])('hides /scans/{scanId}%s from another collector', async (suffix) => {
    const { scan } = await scanAsNewCollector();
    const otherCollector = await createCollector(server);
    expect((await otherCollector.get(`/scans/${scan.id}${suffix}`)).status).toBe(404);
  });

  it('serves the photo to its owner without metadata', async () => {
    const taggedPhoto = await createImage()
      .withExif({ IFD0: { Artist: 'Someone' } })
      .jpeg()
      .toBuffer();
    const { collector, scan } = await scanAsNewCollector(taggedPhoto);
    const { format, exif } = await sharp(
      (await collector.get<Buffer>(String(scan.imageUrl))).body,
    ).metadata();
    expect([format, exif]).toEqual(['jpeg', undefined]);
  });

  it('keeps a photo for 29 days', async () => {
    const { scan } = await scanAsNewCollector();
    server.clock.advance(29 * DAY_MS);
    await server.runDueJobs();
    expect(await mediaStore.get(getScanImageKey(scan.id))).not.toBeNull();
  });

  it('deletes a photo after 30 days and keeps its matches', async () => {
    const { collector, scan } = await scanAsNewCollector();
    server.clock.advance(30 * DAY_MS);
    await server.runDueJobs();
    expect(await mediaStore.get(getScanImageKey(scan.id))).toBeNull();
    expect((await collector.get(`/scans/${scan.id}`)).body).toEqual({ ...scan, imageUrl: null });
  });
});

describe('GET /health', () => {
  it("answers 503 while the matcher's index is loading", async () => {
    vi.spyOn(matcher, 'isReady').mockReturnValue(false);
    expect((await server.guest.get('/health')).status).toBe(503);
  });
});
