export const settings = {
  profile: { rename: 'Change your name' },
  renamed: 'Name changed',
  notificationsHint: 'What the bell and e-mail tell you about',
  theme: { title: 'Appearance', light: 'Light', dark: 'Dark', system: 'System' },
  language: 'Language',
  account: 'Account',
  irreversible: 'This cannot be undone.',
  signOut: {
    here: {
      title: 'Sign out?',
      message:
        'Your team’s data is removed from this device. You’ll need a new code to sign in again.',
    },
    everywhere: {
      action: 'Sign out everywhere',
      hint: 'For a lost phone or a shared computer',
      title: 'Sign out everywhere?',
      message: 'Every phone and browser, this one too, will need a new code to sign in.',
    },
    unsent_one:
      '{{count}} change on this device has not been sent, and will be lost. To keep it, cancel and open its workspace while online.',
    unsent_other:
      '{{count}} changes on this device have not been sent, and will be lost. To keep them, cancel and open their workspace while online.',
    discard: 'Sign out anyway',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    erased: 'You leave every workspace, and your address and name are erased.',
    openWork: 'Your open tasks become unassigned, and your future shifts need cover.',
    history: 'Your past work, comments and photos stay with the team, under “Former member”.',
    owned: 'You own {{name}}',
    ownedHint: 'First hand it over or delete it, in its Workspace settings.',
  },
  workspaces: {
    hint: 'Switch, join or create another',
    add: 'Add a workspace',
    joinHint: 'With an invite code from its owner',
    createHint: 'For another business or location',
  },
  workspace: {
    hint: 'Name, time zone and team rules',
    rename: 'Rename workspace',
    weekStart: 'First day of the week',
    rules: 'Team rules',
    autoApprove: 'Auto-approve photo proof',
    autoApproveHint: 'No review when the AI passes it and is at least {{confidence}} sure',
    autoApproveUnavailable: 'Has no effect until AI photo checks are set up on your server',
    shareRota: 'Share the rota',
    shareRotaHint: 'Employees see everyone’s shifts, not only their own',
    ownership: 'Ownership',
  },
  timeZone: {
    title: 'Time zone',
    summary: '{{city}} · now {{time}}',
    search: 'Search by city or country',
    device: 'This device',
    confirmTitle: 'Switch to {{city}} time?',
    confirmMessage:
      'Everyone will see times in that zone. Deadlines and shifts that are already set keep their moment, so the hour they show may change.',
    confirm: 'Switch',
  },
  deleteWorkspace: {
    action: 'Delete workspace',
    title: 'Delete {{name}}?',
    data: 'All its requests, tasks, photos, shifts and points are erased.',
    access: 'Everyone loses access. Their accounts and other workspaces stay.',
    done: 'Workspace deleted',
    typeName: 'Type “{{name}}” to confirm',
  },
} as const;
