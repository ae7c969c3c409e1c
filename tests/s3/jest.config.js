module.exports = { rootDir: '../..', testMatch: ['<rootDir>/tests/s3/*.test.ts'], testTimeout: 60_000 };
