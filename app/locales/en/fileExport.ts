export const fileExport = {
  title: 'Export',
  sections: { subtitles: 'Subtitles', editors: 'Video editors', documents: 'Documents' },
  destinations: {
    srt: { name: 'SRT', summary: 'Most players and platforms' },
    vtt: { name: 'WebVTT', summary: 'Web video' },
    ttml: { name: 'TTML', summary: 'Broadcast and streaming (IMSC)' },
    video: { name: 'Video with subtitles', summary: 'An MP4 with the subtitles burned in' },
    finalCut: { name: 'Final Cut Pro', summary: 'Captions, titles, markers and selects' },
    premiere: { name: 'Premiere Pro', summary: 'Markers, selects and captions' },
    resolve: { name: 'DaVinci Resolve', summary: 'Timelines, markers and subtitles' },
    avid: { name: 'Avid Media Composer', summary: 'Markers, SubCap and edit list' },
    word: { name: 'Word', summary: 'Speakers and timecodes, ready for a client' },
    text: { name: 'Plain text', summary: 'The transcript without formatting' },
  },
  formats: {
    docx: 'Word document',
    txt: 'plain text',
    srt: 'SRT',
    vtt: 'WebVTT',
    ttml: 'TTML',
    'burned-in-mp4': 'MP4',
    fcpxml: 'FCPXML',
    'resolve-markers': 'Markers',
    xmeml: 'XML',
    edl: 'EDL',
    'avid-markers': 'Markers',
    'avid-subcap': 'SubCap',
  },
  instructions: {
    srt: 'Upload it with your video on YouTube or Vimeo, or keep it beside the video file for a player.',
    vtt: 'Add it to your web player as a subtitle track.',
    ttml: 'Deliver it to a broadcaster or streaming service that asks for IMSC 1 text.',
    video: 'Post it or send it as it is. The subtitles are part of the picture.',
    finalCutXml:
      'In Final Cut Pro, choose File › Import › XML. If the clip is missing, choose File › Relink Files.',
    premiereXml:
      'The whole clip with its markers, and a sequence of your selects. In Premiere Pro, choose File › Import.',
    premiereEdl:
      'Your selects, or else the paragraphs, as an edit list. In Premiere Pro, choose File › Import and pick {{frameRate}} fps.',
    premiereSrt:
      'Your subtitles as captions. In Premiere Pro, choose File › Import, then drag the file onto your sequence.',
    resolveXml:
      'Timelines of your selects and titles. In Resolve, choose File › Import › Timeline.',
    resolveMarkers:
      'In the Media Pool, right-click a {{frameRate}} fps timeline that starts at {{startTimecode}}, then choose Timelines › Import › Timeline Markers from EDL.',
    resolveSrt:
      'Your subtitles as a track. In Resolve, choose File › Import › Subtitle, then drag the file onto your timeline.',
    avidMarkers:
      'Load a {{frameRate}} fps clip or sequence that starts at {{startTimecode}}. Open Tools › Markers, right-click and choose Import Markers.',
    avidSubCap:
      'Add the SubCap effect to a {{frameRate}} fps sequence that starts at {{startTimecode}}. In the Effect Editor, choose Import Caption Data.',
    avidEdl:
      'Your selects, or else the paragraphs, as an edit list. In a {{frameRate}} fps project, choose File › Input › Import EDL.',
    word: 'Opens in Word, Pages and Google Docs.',
    text: 'Opens anywhere, and pastes cleanly into an email or a script.',
  },
  options: {
    includeNotes: 'Include notes',
    includeParagraphMarkers: 'Add a marker for each paragraph',
    addStartTimecode: 'Count from {{startTimecode}}',
  },
  exportFormat: 'Export {{format}}',
  blocked_one: '{{count}} subtitle has an error that blocks this export.',
  blocked_other: '{{count}} subtitles have errors that block this export.',
  fixSubtitles: 'Fix subtitles',
  exportAnyway: 'Export anyway',
  offline: 'You can export when you’re back online.',
  noCues: 'There are no subtitles in this language yet.',
  noMarkers: 'There are no bookmarks or notes yet. Add some, or a marker for each paragraph.',
  preparing: 'Preparing your file…',
  renderingVideo: 'Adding subtitles · {{percent}}%',
  videoQueued: 'Waiting to start…',
  downloading: 'Downloading · {{percent}}%',
  canLeave: 'You can leave. The video will be here for a day once it’s ready.',
  videoTitle: 'Video with {{language}} subtitles',
  videoReady: '{{size}} · {{time}}',
  shareVideo: 'Share video',
  cancelVideo: 'Cancel video',
  dismissVideo: 'Dismiss',
  viewerTitle: 'Viewers can’t export',
  viewerMessage: 'Ask {{ownerName}} to make you an editor, or to send you the file.',
  downloadFailed:
    'The file didn’t download. Check your connection and your phone’s free storage, then try again.',
};

export const fileExportErrors = {
  cue_errors: 'The subtitles have just changed, and some of them have errors.',
  export_requires_video: 'This recording has no picture to put subtitles on.',
  export_not_found: 'That export was cancelled or has expired. Please export again.',
};
