import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { GpxError, type GpxErrorCode } from './gpxError';
import type { GpxPath, GpxPoint } from './gpxPath';

/** GPX itself nests 5 deep, and vendors' extensions add a few levels. */
const MAX_ELEMENT_DEPTH = 32;

const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** What apps write in `ele` where they had no altitude. */
const MISSING_ELEVATION = /^(nan|null|)$/i;

type ElementRole =
  | 'document'
  | 'gpx'
  | 'metadata'
  | 'documentName'
  | 'trk'
  | 'rte'
  | 'pathName'
  | 'segment'
  | 'point'
  | 'elevation'
  | 'time'
  | 'ignored';

/** Keyed by the parent's role and the element's local name. Any other element is ignored. */
const ELEMENT_ROLES = new Map<string, ElementRole>([
  ['document/gpx', 'gpx'],
  // GPX 1.0 has no metadata element.
  ['gpx/name', 'documentName'],
  ['gpx/metadata', 'metadata'],
  ['metadata/name', 'documentName'],
  ['gpx/trk', 'trk'],
  ['trk/name', 'pathName'],
  ['trk/trkseg', 'segment'],
  ['segment/trkpt', 'point'],
  ['gpx/rte', 'rte'],
  ['rte/name', 'pathName'],
  ['rte/rtept', 'point'],
  ['point/ele', 'elevation'],
  ['point/time', 'time'],
]);

/** NaN unless `text` is a decimal number. `Number` alone reads an empty string as 0. */
function parseDecimal(text = ''): number {
  return DECIMAL_NUMBER.test(text.trim()) ? Number(text) : NaN;
}

/** A streaming parser for GPX 1.0 and 1.1. `write` and `close` throw `GpxError`. */
export class GpxParser {
  // Namespaces are not resolved, because real files use prefixes that they never declare.
  private readonly xmlParser = new SaxesParser({ xmlns: false });
  private readonly openRoles: ElementRole[] = ['document'];
  private readonly paths: GpxPath[] = [];
  private segment: GpxPoint[] = [];
  private documentName = '';
  private text = '';
  private hasContent = false;
  private hasGpxRoot = false;
  private isClosing = false;

  constructor() {
    this.xmlParser.on('opentag', (tag) => this.openElement(tag));
    this.xmlParser.on('closetag', () => this.closeElement());
    this.xmlParser.on('text', (text) => (this.text += text));
    this.xmlParser.on('cdata', (text) => (this.text += text));
    this.xmlParser.on('error', ({ message }) => {
      throw this.createError(this.getSyntaxErrorCode(), message);
    });
  }

  write(chunk: string): void {
    // XML forbids whitespace before its declaration, but pasted and templated files have it.
    const content = this.hasContent ? chunk : chunk.trimStart();
    this.hasContent ||= content !== '';
    this.xmlParser.write(content);
  }

  /** Returns the tracks and routes in file order. */
  close(): GpxPath[] {
    if (!this.hasContent) throw new GpxError('empty', 'document is empty');
    this.isClosing = true;
    this.xmlParser.close();
    return this.paths.map((path) => ({ ...path, name: path.name || this.documentName }));
  }

  private openElement({ name, attributes }: SaxesTagPlain): void {
    if (this.openRoles.length > MAX_ELEMENT_DEPTH) {
      throw this.createError('malformed', `depth exceeds MAX_ELEMENT_DEPTH (${MAX_ELEMENT_DEPTH})`);
    }
    const localName = name.slice(name.indexOf(':') + 1);
    const role = ELEMENT_ROLES.get(`${this.openRoles.at(-1)}/${localName}`) ?? 'ignored';
    this.hasGpxRoot ||= role === 'gpx';
    if (!this.hasGpxRoot) throw this.createError('not_gpx', `root element is ${name}, not gpx`);

    this.openRoles.push(role);
    this.text = '';
    if (role === 'trk' || role === 'rte') this.paths.push({ kind: role, name: '', segments: [] });
    if (role === 'segment' || role === 'rte') this.startSegment();
    if (role === 'point') this.segment.push(this.parsePoint(attributes));
  }

  private closeElement(): void {
    const role = this.openRoles.pop();
    const path = this.paths.at(-1);
    const point = this.segment.at(-1);
    const text = this.text.trim();
    this.text = '';
    if (role === 'documentName') this.documentName = text;
    if (role === 'pathName' && path) path.name = text;
    if (role === 'elevation' && point) point.elevationM = this.parseElevationM(text);
    // A route needs no times, so an unreadable one counts as missing.
    if (role === 'time' && point) point.timeMs = Date.parse(text) || null;
  }

  private startSegment(): void {
    this.segment = [];
    this.paths.at(-1)?.segments.push(this.segment);
  }

  private parsePoint(attributes: Record<string, string>): GpxPoint {
    const lat = parseDecimal(attributes.lat);
    const lon = parseDecimal(attributes.lon);
    if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) {
      return { lat, lon, elevationM: null, timeMs: null };
    }
    throw this.createError(
      'invalid_coordinate',
      `lat "${attributes.lat}" or lon "${attributes.lon}" is not a valid coordinate`,
    );
  }

  private parseElevationM(text: string): number | null {
    if (MISSING_ELEVATION.test(text)) return null;
    const elevationM = parseDecimal(text);
    if (Number.isFinite(elevationM)) return elevationM;
    throw this.createError('invalid_elevation', `ele "${text}" is not a decimal number`);
  }

  private getSyntaxErrorCode(): GpxErrorCode {
    if (!this.hasGpxRoot) return 'not_gpx';
    return this.isClosing ? 'truncated' : 'malformed';
  }

  private createError(code: GpxErrorCode, message: string): GpxError {
    return new GpxError(code, message, this.xmlParser.line);
  }
}

export function parseGpx(document: string): GpxPath[] {
  const parser = new GpxParser();
  parser.write(document);
  return parser.close();
}
