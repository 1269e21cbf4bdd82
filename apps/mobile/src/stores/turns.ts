export { showFailure } from './fileTasks';
