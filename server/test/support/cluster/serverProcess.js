// The child process of `forkServer`. It answers each message with whether it is the leader.
import { createDevServer } from '../../../dev/createDevServer.js';

const server = await createDevServer({ config: JSON.parse(process.argv[2]) });
process.on('disconnect', () => process.exit());
process.on('message', () => process.send(server.context.services.engine.isLeader()));
process.send(await server.start());
