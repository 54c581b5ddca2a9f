export const createMemoryFlagStorage = ({flags = new Map(), onChange = () => {}} = {}) => ({
  flags,
  getItem: async key => flags.get(key) ?? null,
  setItem: async (key, text) => {
    flags.set(key, text);
    await onChange();
  },
  clear: async () => {
    flags.clear();
    await onChange();
  },
});
