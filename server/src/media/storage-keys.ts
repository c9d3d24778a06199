export type DerivedFileKind = 'proxy' | 'thumbnail' | 'waveform';
export type MediaFileKind = 'original' | DerivedFileKind;

/** Every file of a project is stored under this prefix, and is deleted with it. */
export function getProjectKeyPrefix(projectId: string): string {
  return `projects/${projectId}/`;
}

export function getMediaKey(projectId: string, kind: MediaFileKind): string {
  return getProjectKeyPrefix(projectId) + kind;
}
