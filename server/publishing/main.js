import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { publishClass } from './publishClass.js';

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'change-teacher': { type: 'boolean' } },
  });
  if (positionals.length !== 1) {
    throw new Error('Name one folder that holds a class.yaml: npm run publish-class -- FOLDER');
  }
  // npm runs scripts from the project's root, and keeps where it was called from in INIT_CWD.
  const directory = resolve(process.env.INIT_CWD ?? '', positionals[0]);
  const { id, title, teacherName, isNew } = await publishClass(directory, process.env, {
    allowTeacherChange: values['change-teacher'],
  });
  console.log(`${isNew ? 'Published' : 'Updated'} “${title}” by ${teacherName} (id: ${id}).`);
} catch (error) {
  console.error(`Nothing was published. ${error.message}`);
  process.exitCode = 1;
}
