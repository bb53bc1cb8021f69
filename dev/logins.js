const password = 'trick-or-treat';

export const LOGINS = {
  reporter: { uid: 'reporter', email: 'reporter@porchglow.test', password },
  neighbor: { uid: 'neighbor', email: 'neighbor@porchglow.test', password },
  moderator: { uid: 'moderator', email: 'moderator@porchglow.test', password, role: 'moderator' },
};
