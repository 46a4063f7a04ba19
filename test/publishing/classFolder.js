import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';

export const EXAMPLE_FOLDER = join(import.meta.dirname, '../../dev/exampleClass');
export const VIDEO = readFileSync(join(EXAMPLE_FOLDER, 'video.mp4'));
// Players skip a "free" box.
export const EDITED_VIDEO = Buffer.concat([VIDEO, Buffer.from('\0\0\0\x08free')]);

export const CLASS_TEXT = `title: Café Flow
teacher: Plumbline Studio
level: beginner
premium: no
description: Short and steady.
video: video.mp4
steps:
  - pose: mountain
    at: 10
    hold: 30
    note: Breathe.
  - pose: warrior-2-left
    at: 1:30
    hold: 20
`;

const scratch = mkdtempSync(join(tmpdir(), 'plumbline-classes-'));
after(() => rmSync(scratch, { recursive: true }));

export function classFolder(text, video = VIDEO) {
  const folder = mkdtempSync(join(scratch, 'class '));
  writeFileSync(join(folder, 'class.yaml'), text);
  writeFileSync(join(folder, 'video.mp4'), video);
  return folder;
}
