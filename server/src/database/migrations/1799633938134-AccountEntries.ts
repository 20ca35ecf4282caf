import type {MigrationInterface, QueryRunner} from 'typeorm';

export class AccountEntries1799633938134 implements MigrationInterface {
  name = 'AccountEntries1799633938134';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_444086da0e87515956667e4ef4"
        `);
    await queryRunner.query(`
            CREATE TABLE "account_entry" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "customer_id" uuid NOT NULL,
                "kind" text NOT NULL,
                "amount" integer NOT NULL,
                "sale_id" uuid,
                "method" text,
                "reference" text NOT NULL DEFAULT '',
                "staff_id" uuid,
                "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "CHK_01936cdfc10d4a9841f32b11d6" CHECK (method IN ('cash', 'card', 'bankTransfer')),
                CONSTRAINT "CHK_cf62281ebb2540253e6275d84f" CHECK (
                    kind IN ('sale', 'void', 'return', 'payment', 'opening')
                ),
                CONSTRAINT "PK_74bfe9719cc41ee40a01deb637c" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d707112612bc53a01b3925b51b" ON "account_entry" ("customer_id", "at", "id")
        `);
    await queryRunner.query(`
            ALTER TABLE "customer"
            ADD "address" text NOT NULL DEFAULT ''
        `);
    await queryRunner.query(`
            ALTER TABLE "customer"
            ADD "search_text" text NOT NULL DEFAULT ''
        `);
    await queryRunner.query(`
            ALTER TABLE "customer"
            ADD "erased_at" TIMESTAMP(3) WITH TIME ZONE
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_26f01b1ccfcc8d87252b228f79" ON "customer" ("shop_id", "search_text", "id")
        `);
    await queryRunner.query(`
            ALTER TABLE "account_entry"
            ADD CONSTRAINT "FK_5002e2c96605104880e25f17c27" FOREIGN KEY ("sale_id") REFERENCES "sale"("id") ON DELETE NO ACTION ON UPDATE NO ACTION DEFERRABLE INITIALLY DEFERRED
        `);
    await queryRunner.query(`
            ALTER TABLE "account_entry"
            ADD CONSTRAINT "FK_e5b951dc1891675d5d81b4735b9" FOREIGN KEY ("customer_id") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "account_entry"
            ADD CONSTRAINT "FK_6156fbf60ca7cfe66b71a40513b" FOREIGN KEY ("staff_id") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON account_entry
            FOR EACH ROW EXECUTE FUNCTION reject_modification()
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "account_entry" DROP CONSTRAINT "FK_6156fbf60ca7cfe66b71a40513b"
        `);
    await queryRunner.query(`
            ALTER TABLE "account_entry" DROP CONSTRAINT "FK_e5b951dc1891675d5d81b4735b9"
        `);
    await queryRunner.query(`
            ALTER TABLE "account_entry" DROP CONSTRAINT "FK_5002e2c96605104880e25f17c27"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_26f01b1ccfcc8d87252b228f79"
        `);
    await queryRunner.query(`
            ALTER TABLE "customer" DROP COLUMN "erased_at"
        `);
    await queryRunner.query(`
            ALTER TABLE "customer" DROP COLUMN "search_text"
        `);
    await queryRunner.query(`
            ALTER TABLE "customer" DROP COLUMN "address"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d707112612bc53a01b3925b51b"
        `);
    await queryRunner.query(`
            DROP TABLE "account_entry"
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_444086da0e87515956667e4ef4" ON "customer" USING btree ("id", "shop_id", "name")
        `);
  }
}
