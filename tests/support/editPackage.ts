/** A 25 fps project with three clips from two 20-second files, Interview.mp4 and Boom.m4a. */
export const THREE_CLIP_FCPXML = `<?xml version="1.0" encoding="UTF-8"?>
<fcpxml version="1.11">
  <resources>
    <format id="r1" frameDuration="1/25s"/>
    <asset id="r2" start="0s" duration="20s" format="r1" hasVideo="1" hasAudio="1">
      <media-rep kind="original-media" src="file:///Volumes/Shoot/Interview.mp4"/>
    </asset>
    <asset id="r3" start="3600s" duration="20s" hasAudio="1">
      <media-rep kind="original-media" src="file:///Volumes/Shoot/Boom.m4a"/>
    </asset>
  </resources>
  <library><event name="Harbour"><project name="Rough cut"><sequence format="r1"><spine>
    <asset-clip ref="r2" name="Opening" offset="0s" start="1s" duration="6s"/>
    <asset-clip ref="r2" name="Answer" offset="6s" start="11s" duration="5s"/>
    <asset-clip ref="r3" name="Voice-over" offset="11s" start="3602s" duration="8s"/>
  </spine></sequence></project></event></library>
</fcpxml>`;
