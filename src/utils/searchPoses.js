// Ignores case, accents and apostrophes, so "childs" and "Bālāsana" both find Child’s Pose.
const wordsOf = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s,.-]+/)
    .filter(Boolean);

/** The poses whose names or kind hold every word of the query. */
export function searchPoses(poses, query) {
  const wanted = wordsOf(query);
  return poses.filter(({ id, name, sanskritName, category }) => {
    const known = wordsOf([id, name, sanskritName, category].join(' ')).join(' ');
    return wanted.every((word) => known.includes(word));
  });
}
