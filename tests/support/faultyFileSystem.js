const OPERATIONS = ['readFile', 'writeFile', 'moveFile', 'deleteFile', 'listFiles'];

/** Every failure of one file operation: how much of it took effect, and whether the process ends. */
export const FAULTS = ['none', 'half', 'all'].flatMap(effect => [
  {effect, isKill: false},
  {effect, isKill: true},
]);

const cutInHalf = text => text.slice(0, text.length / 2);

// Android moves a file by copying it when a rename fails, so a move can stop halfway too.
const applyHalf = ({files}, operation, [path, argument]) => {
  if (operation === 'writeFile') {
    files.set(path, cutInHalf(argument));
  } else if (operation === 'moveFile' && !files.has(argument)) {
    files.set(argument, cutInHalf(files.get(path)));
  }
};

/**
 * Wraps a memory file system. After `scheduleFault(fault, index)`, the operation with that index
 * fails; after a kill, so does every later one, and none of them has any effect.
 */
export const createFaultyFileSystem = memoryFileSystem => {
  let plan = null;
  const fileSystem = {
    ...memoryFileSystem,
    hasFaulted: false,
    isKilled: false,
    scheduleFault: (fault, index) => {
      plan = {...fault, remainingCount: index};
      fileSystem.hasFaulted = false;
    },
    cancelFault: () => {
      plan = null;
    },
  };

  OPERATIONS.forEach(operation => {
    fileSystem[operation] = async (...args) => {
      if (fileSystem.isKilled) {
        throw new Error(`${operation} after the injected process kill`);
      }
      if (!plan || plan.remainingCount-- !== 0) {
        return memoryFileSystem[operation](...args);
      }
      fileSystem.hasFaulted = true;
      fileSystem.isKilled = plan.isKill;
      if (plan.effect === 'all') {
        await memoryFileSystem[operation](...args);
      } else if (plan.effect === 'half') {
        applyHalf(memoryFileSystem, operation, args);
      }
      throw new Error(`Injected fault in ${operation}(${args[0]})`);
    };
  });
  return fileSystem;
};
