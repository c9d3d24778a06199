import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { runCli } from '../support/cli.ts';
import { FPS_25 } from './support/documents.ts';
import { createFcpxml } from './support/packages.ts';

const testDirectory = mkdtempSync(join(tmpdir(), 'format-commands-'));
afterAll(() => rmSync(testDirectory, { recursive: true }));

function runCommand(commandName: string, fileContent: string, ...options: string[]) {
  const filePath = join(testDirectory, 'input');
  writeFileSync(filePath, fileContent);
  return runCli([commandName, filePath, ...options]);
}

describe('cli inspect', () => {
  it('prints the clips as JSON', () => {
    const { stdout } = runCommand('inspect', createFcpxml('<asset-clip ref="camera"/>'));

    expect(JSON.parse(stdout).clips).toEqual([
      {
        name: 'Camera',
        fileName: 'camera.mov',
        frameRate: FPS_25,
        ranges: [{ startFrame: 0, endFrame: 2500 }],
      },
    ]);
  });

  it('prints no clips for a package without sound', () => {
    expect(runCommand('inspect', createFcpxml('')).stdout).toBe('{"clips":[]}\n');
  });
});

describe('cli convert', () => {
  it('rounds times to frames of --frame-rate', () => {
    const srt = '1\n00:00:01,000 --> 00:00:02,000\nHello\n';

    const { stdout } = runCommand('convert', srt, '--to', 'vtt', '--frame-rate', '23.976');

    expect(stdout).toBe('WEBVTT\n\n00:00:01.001 --> 00:00:02.002\nHello\n');
  });

  it('exits with code 1 and the cause for an unreadable file', () => {
    expect(runCommand('convert', '', '--to', 'srt')).toMatchObject({
      status: 1,
      stderr: 'This file is empty.\n',
    });
  });
});
