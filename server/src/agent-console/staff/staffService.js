import { parseEmail } from '../../auth/signInService.js';
import { runTransaction } from '../../db/queries.js';
import { insertAuditEntry } from '../audit/auditRepository.js';
import { markStaffDisabled, upsertStaff } from './staffRepository.js';

const ROLES = ['agent', 'admin'];

export function createStaffService({ pool, clock }) {
  const recordChange = (client, action, staff, details) =>
    insertAuditEntry(client, { action, targetId: staff.id, details, createdAt: clock.now() });

  return {
    saveStaff: (fields) =>
      runTransaction(pool, async (client) => {
        const email = parseEmail(fields.email);
        const role = fields.role?.toLowerCase();
        if (role !== undefined && !ROLES.includes(role)) {
          throw new Error(`role=${role} is not one of: ${ROLES.join(', ')}`);
        }
        const staff = await upsertStaff(client, { email, role, name: fields.name?.trim() || null });
        await recordChange(client, 'staff_saved', staff, { role: staff.role });
        return staff;
      }),

    disableStaff: (email) =>
      runTransaction(pool, async (client) => {
        const staff = await markStaffDisabled(client, parseEmail(email), clock.now());
        if (!staff) {
          throw new Error(`No staff member has email=${email}`);
        }
        await recordChange(client, 'staff_disabled', staff);
        return staff;
      }),
  };
}
