import type {MigrationInterface, QueryRunner} from 'typeorm';

export class ArchivedSuppliers1799642459710 implements MigrationInterface {
  name = 'ArchivedSuppliers1799642459710';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "supplier"
            ADD "archived" boolean NOT NULL DEFAULT false
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "supplier" DROP COLUMN "archived"
        `);
  }
}
