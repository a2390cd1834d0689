export const search = {
  title: 'Search',
  field: 'Search tasks and requests',
  startTitle: 'Find a task or request',
  startHint:
    'Type a few words from its title or description, or a client’s name, phone or address.',
  noMatchHint: 'Check the spelling, or try fewer words.',
  kind: 'What to search',
  all: 'All',
  tasks: 'Tasks',
  requests: 'Requests',
  older: {
    title: 'Older',
    loading: 'Looking through older records…',
    offline: 'Older records need a connection',
    failed: 'Older records didn’t load',
    hint: 'This device holds open work and what closed in the last 30 days.',
    more: 'Show more',
  },
  missing: {
    task: {
      gone: 'This task is no longer here',
      offline: 'This task isn’t on this device, so opening it needs a connection.',
    },
    clientRequest: {
      gone: 'This request is no longer here',
      offline: 'This request isn’t on this device, so opening it needs a connection.',
    },
    hint: 'It was deleted, or it is no longer shared with you.',
    back: 'Go back',
  },
} as const;
