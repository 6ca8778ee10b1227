export const KEYCHAIN_KEY = 'mohar.keychain';

// sessionStorage keeps the keychain apart from the unencrypted storage, which tests inspect.
export const keychain = {
    readSecret: async () => sessionStorage.getItem(KEYCHAIN_KEY),
    writeSecret: async (secret) => sessionStorage.setItem(KEYCHAIN_KEY, secret),
    deleteSecret: async () => sessionStorage.removeItem(KEYCHAIN_KEY),
};

export const storage = {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
};
