import express from 'express';

/** Creates a router that parses JSON bodies under /dev. */
export const createDevRouter = () => express.Router().use('/dev', express.json());
