// The names of an account's records. Phones hold data under them, so they never change.
export const NAMES = {
  profile: 'profile',
  unsentSettings: 'unsentSettings',
  subscription: 'subscription',
  poses: 'poses',
  classOrder: 'classOrder',
  deletedClasses: 'deletedClasses',
  pull: 'pull',
  unsavedPractice: 'unsaved-practice',
  classDrafts: 'class-drafts',
  yogaClass: (id = '') => `class:${id}`,
  session: (id = '') => `session:${id}`,
  tombstone: (id = '') => `deletedSession:${id}`,
  indexMonth: (month = '') => `index:${month}`,
};
