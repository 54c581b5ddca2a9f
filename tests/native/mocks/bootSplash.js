export const bootSplash = {isVisible: true};

export const resetBootSplash = () => {
  bootSplash.isVisible = true;
};

export const library = {
  hide: async () => {
    bootSplash.isVisible = false;
  },
};
