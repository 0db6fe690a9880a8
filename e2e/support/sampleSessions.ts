import { createSession } from '../../test/sessionFactory';

/** Options for `app.open` that store a few weeks of runs. */
export const WITH_SAMPLE_SESSIONS = {
  argument: [
    createSession({ sourceId: 'desk-quick-reset', completedSeconds: 155 }),
    createSession({ sourceType: 'exercise', sourceId: 'cat-cow', completedSeconds: 25, finished: false }),
    createSession({ localDate: '2027-01-12', sourceId: 'relax-bedtime-five', completedSeconds: 270 }),
    createSession({ localDate: '2027-01-08', sourceType: 'menu', sourceId: 'deleted-menu', title: 'Lunch' }),
    createSession({ localDate: '2027-01-05', sourceId: 'morning-five', completedSeconds: 265 }),
    createSession({ localDate: '2026-12-20', sourceId: 'morning-five', completedSeconds: 265 }),
  ],
  prepare: ({ stores, argument }) => argument.forEach(stores.history.getState().saveSession),
};
