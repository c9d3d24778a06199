import { readEditPackage } from '../../../src/formats/edit-package/read-edit-package.ts';

/** Declares "camera" (25 fps, from 0 s) and "recorder" (sound only, from 3600 s), 100 s each. */
export function createFcpxml(body: string, resources = '') {
  return `<?xml version="1.0"?>
    <fcpxml version="1.11">
      <resources>
        <format id="pal" frameDuration="1/25s"/>
        <format id="film" frameDuration="100/2400s"/>
        <format id="ntsc" frameDuration="1001/30000s"/>
        <asset id="camera" name="Camera" uid="C1" start="0s" duration="100s" format="pal" hasAudio="1">
          <media-rep kind="proxy-media" src="file:///proxies/camera.mp4"/>
          <media-rep kind="original-media" src="file:///media/camera.mov"/>
        </asset>
        <asset id="recorder" name="Recorder" start="3600s" duration="100s" hasAudio="1">
          <media-rep src="file:///media/recorder.wav"/>
        </asset>
        ${resources}
      </resources>
      ${body}
    </fcpxml>`;
}

export function createProject(spine: string, formatId = 'pal') {
  return `<library><event><project>
    <sequence format="${formatId}"><spine>${spine}</spine></sequence>
  </project></event></library>`;
}

export function readClips(xml: string) {
  return readEditPackage(Buffer.from(xml)).clips;
}

/** Returns each clip's ranges as "startFrame-endFrame", by clip name. */
export function readRanges(xml: string) {
  return Object.fromEntries(
    readClips(xml).map(({ sourceClipRef }) => [
      sourceClipRef.clipName,
      sourceClipRef.ranges.map(({ startFrame, endFrame }) => `${startFrame}-${endFrame}`),
    ]),
  );
}
