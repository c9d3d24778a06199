/** Interface text that only the panel has. The rest comes from app/locales/. */

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export const TEXTS = {
  crashMessage: 'The panel stopped working. Your projects are safe on the server.',
  signIn: {
    sessionEnded: 'Your session has ended. Sign in again, and any upload continues.',
    noAccount: 'New here? Create your account in the Cuefinch phone app.',
    noPassword:
      'If you sign in with Google, or have forgotten your password, choose “Forgot your password?” on the phone app’s sign-in screen to set one.',
  },
  projects: {
    title: 'Projects',
    search: 'Search projects',
    emptyMessage:
      'Select clips in Premiere and transcribe them, or import a recording on your phone.',
    noMatch: 'No project has that in its title.',
    showMore: 'Show more',
    transcribeSelection: 'Transcribe selected clips',
    clickToContinue: 'Click to continue',
    clickToRetry: 'Click to try again',
    fileElsewhere: 'Its file is on another device',
    keepPanelOpen: 'Keep Premiere open until the upload has finished.',
    uploadInterrupted:
      'The upload was interrupted. Check your connection and the clip’s drive. It continues by itself.',
  },
  selection: {
    title: 'Transcribe clips',
    refresh: 'Use current selection',
    emptyTitle: 'Nothing is selected',
    emptyMessage: 'Select clips in the Project panel or on the timeline.',
    chooseLanguage: 'Choose a language',
    alreadyAdded: 'This file is already in your projects. Continuing adds it again.',
    continueWith: (clipCount: number) => `Continue with ${formatCount(clipCount, 'clip')}`,
  },
  clips: {
    notAClip:
      'This isn’t a video or audio clip. Select the clips inside bins, sequences and merged clips.',
    offline: 'This clip’s media is offline. Connect its drive, or choose File › Link Media.',
    noSound: 'This file has no sound to transcribe.',
    tooLarge: (limit: string) =>
      `This file is larger than ${limit}. Export its sound, and transcribe that instead.`,
    notFound: (fileName: string) =>
      `Cuefinch can’t tell which clip is “${fileName}”. Import it if needed, then select it in Premiere.`,
    linked: (clipName: string) => `Clip: ${clipName}`,
    unlinked: 'No clip yet',
    linkSelected: 'Use selected clip',
    selectOne: 'Select one clip in the Project panel first.',
    differentLength: (clipLength: string, projectLength: string) =>
      `That clip is ${clipLength} long, but this recording is ${projectLength}.`,
  },
  checkout: {
    payFromBalance: (price: string) => `Pay ${price} from your balance`,
    shortfall: (price: string) =>
      `You need ${price} more. Buy minutes under Account in the Cuefinch phone app, then check again. Your clips are saved as drafts.`,
    checkAgain: 'Check again',
  },
  transcript: {
    language: 'Language',
    page: 'Page',
    previousPage: 'Previous page',
    nextPage: 'Next page',
    continueReading: 'Continue reading',
    pageLabel: (timecode: string, pageNumber: number, pageCount: number) =>
      `${timecode} · ${pageNumber} of ${pageCount}`,
    emptyTitle: 'No text yet',
    empty: 'This transcript has no words.',
  },
  send: {
    title: 'Send',
    transcript: 'Transcript',
    markers: 'Markers',
    captions: 'Captions',
    working: 'Working…',
    transcriptSent: 'The transcript is on the clip. Open it in Window › Text.',
    markersSent: (markerCount: number) =>
      `The clip has ${formatCount(markerCount, 'marker')} from this project.`,
    noMarkers: 'There are no bookmarks, notes or selects yet. Add some in the phone app.',
    captionsSent: (fileName: string) => `“${fileName}” is in your bin. Drag it onto your sequence.`,
    cueErrors: (cueCount: number) =>
      `There are errors in ${formatCount(cueCount, 'subtitle')}. You can fix them in the phone app.`,
    sendAnyway: 'Send anyway',
  },
  host: {
    noProject: 'Open a Premiere project first.',
    changeRefused: 'Premiere didn’t accept the change. Check that its project isn’t read-only.',
    seekRefused: 'Premiere couldn’t show this clip in the Source Monitor.',
    undoMarkers: 'Add Cuefinch markers',
    undoMarkerColors: 'Colour Cuefinch markers',
    undoTranscript: 'Import Cuefinch transcript',
  },
};
