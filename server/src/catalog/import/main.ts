import { runMain } from '../../process.js';
import { runImportCommand } from './command.js';

await runMain(() => runImportCommand(process.argv.slice(2), process.env));
