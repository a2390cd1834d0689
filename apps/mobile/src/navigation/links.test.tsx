import { findFocusedRoute } from '@react-navigation/native';
import { pathOf, stateOfPath } from './links';
import { routeNames } from './places';

const screensAt = (path) =>
  stateOfPath(path).routes.map((route) => route.state?.routes[0].name ?? route.name);

it.each(routeNames.filter((name) => !['SignIn', 'NotFound'].includes(name)))(
  'the link to %s leads there, and not to the API',
  (name) => {
    const path = pathOf(name, { id: 'a1', taskId: 'b2' });
    expect(findFocusedRoute(stateOfPath(path))).toMatchObject({ name, params: { id: 'a1' } });
    expect(path).not.toMatch(/^\/(me|sync|health|capabilities|photos|reports|records|dev)\b/);
  },
);

it('opens a link on top of its parents', () => {
  expect(screensAt('/tasks/a1')).toEqual(['Tasks', 'Task']);
  expect(screensAt('/tasks/edit?requestId=r1')).toEqual(['Tasks', 'TaskForm']);
  expect(screensAt('/team/invites')).toEqual(['More', 'Team', 'Invites']);
  expect(screensAt('/no/such/page')).toEqual(['Today', 'NotFound']);
});

it('keeps drafts out of links, both ways', () => {
  expect(pathOf('TaskForm', { draft: { title: 'Fix sink' }, requestId: 'r1' })).toBe(
    '/tasks/edit?requestId=r1',
  );
  expect(findFocusedRoute(stateOfPath('/tasks/edit?draft=x')).params?.draft).toBeUndefined();
});

it('carries any client name', () => {
  const name = 'Muñoz & Sons / 50% off?';
  expect(findFocusedRoute(stateOfPath(pathOf('Client', { name }))).params).toEqual({ name });
});
