// npm run manage -- COMMAND: runs a Django management command with the development settings.
import { createServerEnvironment, runManageCommand } from './server.mjs';

try {
  // npm changes to the repository root; INIT_CWD keeps relative paths as the caller meant them.
  const options = { cwd: process.env.INIT_CWD ?? process.cwd() };
  const args = process.argv.slice(2);
  process.exitCode = await runManageCommand(args, createServerEnvironment(), options);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
