export const INSTALLATION_ID = 'browser-preview';

export const getId = async () => INSTALLATION_ID;
