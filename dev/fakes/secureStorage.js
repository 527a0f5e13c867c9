export const getItem = async (key) => localStorage.getItem(key);

export const setItem = async (key, value) => localStorage.setItem(key, value);
