export const projects = {
  greeting: 'Hi, {{name}}',
  credit: '{{minutes}} min credit',
  search: 'Search titles and transcripts',
  allFilter: 'All',
  inProgressFilter: 'In progress',
  inTranscripts: 'In transcripts',

  emptyTitle: 'No projects yet',
  emptyMessage: 'Import a recording, and get a transcript that is timed to the frame.',
  nextSteps: {
    correct: {
      title: 'Correct it together',
      summary: 'Edit, add notes and pull selects, offline too.',
    },
    subtitle: { title: 'Subtitle and translate', summary: 'Subtitles arrive timed and checked.' },
    export: {
      title: 'Take it to your edit',
      summary: 'Final Cut Pro, Premiere Pro, Resolve or Avid.',
    },
  },
  noMatchTitle: 'Nothing found',
  noTextMatch: 'No title or transcript contains “{{text}}”.',
  noFilterMatch: 'No project matches this filter. Choose All to see the others.',
  localOnly: 'Showing the projects saved on this phone.',
  serverUnreachable: 'The server can’t be reached. Showing the projects saved on this phone.',
  offlineTitle: 'Nothing to show offline',
  offlineMessage: 'Projects that you open are saved on this phone. Go online to see the rest.',
  unavailableTitle: 'No longer available',
  backToList: 'Back to Projects',

  status: {
    draft: 'Draft',
    uploading: 'Uploading',
    queued: 'Queued',
    transcribing: 'Transcribing',
    ready: 'Ready',
    failed: 'Failed',
  },
  uploadStatus: {
    running: '{{percent}}% of {{size}} · Keep Cuefinch open',
    waiting: 'Waiting for its turn',
    offline: 'Paused at {{percent}}%',
    interrupted: 'Interrupted at {{percent}}%. Trying again…',
    serverStorageFull: 'The server is out of space. Trying again…',
  },
  sharedAs: { viewer: 'From {{name}} · Viewer', editor: 'From {{name}} · Editor' },
  needsMedia: 'Tap to add its media',
  fileNotOnDevice: 'File isn’t on this phone',
  tapToContinue: 'Tap to continue',
  tapToRetry: 'Tap to try again',
  waitingToStart: 'Waiting to start',
  percent: '{{percent}}%',
  timeLeft: '{{percent}}% · {{minutes}} min left',
  notReady: 'You can open this project when its transcript is ready.',
  keepAppOpen: 'Keep Cuefinch open until the upload has finished.',

  actionsFor: 'More actions for {{title}}',
  rename: 'Rename',
  renameTitle: 'Rename project',
  titleLabel: 'Title',
  deleteTitle: 'Delete “{{title}}”?',
  deleteMessage:
    'Its media, transcript and translations are deleted for you and for everyone it is shared with. This can’t be undone.',
  deleted: 'Project deleted',
  downloadFinished: '“{{title}}” now plays offline.',
  downloadFailed: 'The download didn’t finish. Check your connection and free storage.',
};

export const projectsErrors = {
  media_missing: '“{{title}}” has no media file yet.',
  media_too_long: '“{{title}}” is longer than 6 hours, so it can’t be transcribed.',
};
