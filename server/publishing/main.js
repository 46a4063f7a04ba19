import { resolve } from 'node:path';
import { publishClass } from './publishClass.js';

const folders = process.argv.slice(2);

try {
  if (folders.length !== 1 || folders[0].startsWith('-')) {
    throw new Error('Name one folder that holds a class.yaml: npm run publish-class -- FOLDER');
  }
  // npm runs scripts from the project's root, and keeps where it was called from in INIT_CWD.
  const folder = resolve(process.env.INIT_CWD ?? '', folders[0]);
  const { id, title, teacherName, isNew } = await publishClass(folder, process.env);
  console.log(`${isNew ? 'Published' : 'Updated'} “${title}” by ${teacherName} (id: ${id}).`);
} catch (error) {
  console.error(`Nothing was published. ${error.message}`);
  process.exitCode = 1;
}
