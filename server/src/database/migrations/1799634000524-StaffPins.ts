import type {MigrationInterface, QueryRunner} from 'typeorm';

export class StaffPins1799634000524 implements MigrationInterface {
  name = 'StaffPins1799634000524';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "staff_pin" (
                "staff_id" uuid NOT NULL,
                "pin_hash" text NOT NULL,
                "failure_count" integer NOT NULL DEFAULT '0',
                "locked_until" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "PK_bb8934bb399ae9b71413bdfd33c" PRIMARY KEY ("staff_id")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "session"
            ADD "replaced_token_hash" text
        `);
    await queryRunner.query(`
            ALTER TABLE "staff_pin"
            ADD CONSTRAINT "FK_bb8934bb399ae9b71413bdfd33c" FOREIGN KEY ("staff_id") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "staff_pin" DROP CONSTRAINT "FK_bb8934bb399ae9b71413bdfd33c"
        `);
    await queryRunner.query(`
            ALTER TABLE "session" DROP COLUMN "replaced_token_hash"
        `);
    await queryRunner.query(`
            DROP TABLE "staff_pin"
        `);
  }
}
