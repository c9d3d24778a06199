/** In ascending order of rights. */
export const ROLES = ['viewer', 'editor', 'owner'] as const;
export type Role = (typeof ROLES)[number];

const MINIMUM_ROLE_BY_ACTION = {
  read: 'viewer',
  bookmark: 'viewer',
  edit: 'editor',
  export: 'editor',
  pay: 'owner',
  translate: 'owner',
  share: 'owner',
  /** Rename or delete the project, upload its media and set its start timecode. */
  manage: 'owner',
} as const satisfies Record<string, Role>;
export type ProjectAction = keyof typeof MINIMUM_ROLE_BY_ACTION;

export function canPerformAction(role: Role, action: ProjectAction): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(MINIMUM_ROLE_BY_ACTION[action]);
}
