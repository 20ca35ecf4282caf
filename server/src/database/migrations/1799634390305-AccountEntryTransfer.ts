import type {MigrationInterface, QueryRunner} from 'typeorm';

export class AccountEntryTransfer1799634390305 implements MigrationInterface {
  name = 'AccountEntryTransfer1799634390305';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "account_entry" DROP CONSTRAINT "CHK_01936cdfc10d4a9841f32b11d6"
        `);
    await queryRunner.query(`
            ALTER TABLE "account_entry"
            ADD CONSTRAINT "CHK_018271dfb0b67d527a9e7cb1c8" CHECK (method IN ('cash', 'card', 'transfer'))
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "account_entry" DROP CONSTRAINT "CHK_018271dfb0b67d527a9e7cb1c8"
        `);
    await queryRunner.query(`
            ALTER TABLE "account_entry"
            ADD CONSTRAINT "CHK_01936cdfc10d4a9841f32b11d6" CHECK (
                    (
                        method = ANY (
                            ARRAY ['cash'::text, 'card'::text, 'bankTransfer'::text]
                        )
                    )
                )
        `);
  }
}
