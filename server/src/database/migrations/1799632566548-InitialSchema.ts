import {MigrationInterface, QueryRunner} from 'typeorm';

export class InitialSchema1799632566548 implements MigrationInterface {
  name = 'InitialSchema1799632566548';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "sign_in_code" (
                "email" text NOT NULL,
                "code_hash" text NOT NULL,
                "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "failure_count" integer NOT NULL DEFAULT '0',
                "locked_until" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "PK_e419f32b0052e89547bf23226be" PRIMARY KEY ("email")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "shop" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "slug" text NOT NULL,
                "name" text NOT NULL,
                "currency" text NOT NULL,
                "tax_rate_pct" numeric(6, 3) NOT NULL,
                "returns_days" integer NOT NULL,
                "manager_refund_limit" integer NOT NULL,
                "receipt_footer" text NOT NULL DEFAULT '',
                "time_zone" text NOT NULL,
                "address" text NOT NULL DEFAULT '',
                "phone" text NOT NULL DEFAULT '',
                "tax_number" text NOT NULL DEFAULT '',
                "web_published" boolean NOT NULL DEFAULT false,
                "web_blurb" text NOT NULL DEFAULT '',
                "shipping_fee" integer NOT NULL DEFAULT '0',
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_7bc84b5c963fa67c7a9668655c1" UNIQUE ("slug"),
                CONSTRAINT "CHK_ff317ed0880769aa0bfe23129b" CHECK (
                    tax_rate_pct BETWEEN 0 AND 100
                ),
                CONSTRAINT "PK_ad47b7c6121fe31cb4b05438e44" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "customer" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "shop_id" uuid NOT NULL,
                "name" text NOT NULL,
                "email" text NOT NULL DEFAULT '',
                "phone" text NOT NULL DEFAULT '',
                "notes" text NOT NULL DEFAULT '',
                "credit_limit_minor" integer NOT NULL DEFAULT '0',
                "balance_minor" integer NOT NULL DEFAULT '0',
                "discount_pct" numeric(6, 3) NOT NULL DEFAULT '0',
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "CHK_e32e055b733fa8a8f553d2a33f" CHECK (credit_limit_minor >= 0),
                CONSTRAINT "PK_a7a13f4cacb744524e44dfdad32" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_444086da0e87515956667e4ef4" ON "customer" ("shop_id", "name", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "outbox_message" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "kind" text NOT NULL,
                "payload" jsonb NOT NULL,
                "attempt_count" integer NOT NULL DEFAULT '0',
                "next_attempt_at" TIMESTAMP(3) WITH TIME ZONE,
                "last_error" text,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_2f36ee5236f2793f3e7bd554589" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e7c2b88e4f8640b21b8a238cc1" ON "outbox_message" ("next_attempt_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "rate_limit" (
                "key" text NOT NULL,
                "request_count" integer NOT NULL,
                "window_ends_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_e6c0c0608decdf78e4d4b263397" PRIMARY KEY ("key")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "supplier" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "shop_id" uuid NOT NULL,
                "name" text NOT NULL,
                "email" text NOT NULL DEFAULT '',
                "account_ref" text NOT NULL DEFAULT '',
                "lead_days" integer NOT NULL DEFAULT '0',
                "discount_pct" numeric(6, 3) NOT NULL DEFAULT '0',
                CONSTRAINT "PK_2bc0d2cab6276144d2ff98a2828" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a5f8a1f2cda84f9c441d9850a3" ON "supplier" ("shop_id", "name", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "shop_counter" (
                "shop_id" uuid NOT NULL,
                "receipt_no" integer NOT NULL DEFAULT '0',
                "return_no" integer NOT NULL DEFAULT '0',
                "purchase_order_no" integer NOT NULL DEFAULT '0',
                "supplier_return_no" integer NOT NULL DEFAULT '0',
                "web_order_no" integer NOT NULL DEFAULT '0',
                "change_version" bigint NOT NULL DEFAULT '0',
                CONSTRAINT "PK_b88ed14681fb610188915f6e394" PRIMARY KEY ("shop_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "search_word" (
                "shop_id" uuid NOT NULL,
                "word" text COLLATE "C" NOT NULL,
                CONSTRAINT "PK_ce4a7422a0ab14d8d5ae3052992" PRIMARY KEY ("shop_id", "word")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "title" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "shop_id" uuid NOT NULL,
                "isbn" text,
                "barcode" text,
                "title" text NOT NULL,
                "author" text NOT NULL DEFAULT '',
                "publisher" text NOT NULL DEFAULT '',
                "format" text NOT NULL DEFAULT 'paperback',
                "price_minor" integer NOT NULL,
                "cost_minor" integer NOT NULL DEFAULT '0',
                "tax_rate_pct" numeric(6, 3),
                "on_hand" integer NOT NULL DEFAULT '0',
                "reserved" integer NOT NULL DEFAULT '0',
                "reorder_level" integer,
                "supplier_id" uuid,
                "location" text NOT NULL DEFAULT '',
                "description" text NOT NULL DEFAULT '',
                "on_web" boolean NOT NULL DEFAULT false,
                "track_stock" boolean NOT NULL DEFAULT true,
                "open_price" boolean NOT NULL DEFAULT false,
                "quick_key" boolean NOT NULL DEFAULT false,
                "archived" boolean NOT NULL DEFAULT false,
                "sort_title" text COLLATE "C" NOT NULL,
                "search_text" text NOT NULL,
                "change_version" bigint NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "updated_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "CHK_198829ebda7a27bbeca1d8c391" CHECK (
                    price_minor >= 0
                    AND cost_minor >= 0
                    AND reserved >= 0
                ),
                CONSTRAINT "CHK_23e2ea43f18fa3d432c599241e" CHECK (format IN ('hardback', 'paperback', 'other')),
                CONSTRAINT "PK_30e6ea2dcc2aae4a4d1f5d9e183" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_48ece3968d4fc9fc62ff78ac28" ON "title" ("shop_id", "change_version", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b9a4abf01ad376fedc94a8ef7e" ON "title" ("shop_id", "sort_title", "id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "title_barcode_key" ON "title" ("shop_id", "barcode")
            WHERE barcode IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "title_isbn_key" ON "title" ("shop_id", "isbn")
            WHERE isbn IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "staff" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "shop_id" uuid NOT NULL,
                "email" text NOT NULL,
                "name" text NOT NULL,
                "role" text NOT NULL,
                "active" boolean NOT NULL DEFAULT true,
                CONSTRAINT "staff_email_key" UNIQUE ("email"),
                CONSTRAINT "CHK_2316541db57375d11c7e643ba6" CHECK (role IN ('owner', 'manager', 'bookseller')),
                CONSTRAINT "PK_e4ee98bb552756c180aec1e854a" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_8c972e549172bff309ceb019a7" ON "staff" ("shop_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "session" (
                "token_hash" text NOT NULL,
                "email" text NOT NULL,
                "staff_id" uuid,
                "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_a83507eb0338ac037780e02f2b9" PRIMARY KEY ("token_hash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3fc7f914ebdcf2bd398d68f8d9" ON "session" ("staff_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "sale_line" (
                "id" uuid NOT NULL,
                "sale_id" uuid NOT NULL,
                "line_index" integer NOT NULL,
                "title_id" uuid,
                "title" text NOT NULL,
                "qty" integer NOT NULL,
                "unit_price" integer NOT NULL,
                "list_price" integer NOT NULL,
                "unit_cost" integer NOT NULL,
                "discount_pct" numeric(6, 3) NOT NULL,
                "tax_rate_pct" numeric(6, 3) NOT NULL,
                "line_total" integer NOT NULL,
                "returned_qty" integer NOT NULL,
                CONSTRAINT "UQ_00e62a426834326194bc495fa6c" UNIQUE ("sale_id", "line_index"),
                CONSTRAINT "CHK_e194caccd406a1ea1ee5b514f6" CHECK (
                    discount_pct BETWEEN 0 AND 100
                ),
                CONSTRAINT "CHK_13f1c7704433fcdcdd43952636" CHECK (
                    qty > 0
                    AND returned_qty BETWEEN 0 AND qty
                ),
                CONSTRAINT "PK_2e11b0e71b42991c92b5e1e15b0" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_cb6c53bdfac90ca0f593d5afba" ON "sale_line" ("title_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "sale" (
                "id" uuid NOT NULL,
                "shop_id" uuid NOT NULL,
                "client_id" uuid NOT NULL,
                "receipt_no" integer,
                "staff_id" uuid NOT NULL,
                "customer_id" uuid,
                "status" text NOT NULL,
                "subtotal" integer NOT NULL,
                "tax" integer NOT NULL,
                "total" integer NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "synced_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_a8ad694f70ed156d4dde784ed96" UNIQUE ("shop_id", "receipt_no"),
                CONSTRAINT "UQ_422f32b41feb3f325db115c1075" UNIQUE ("shop_id", "client_id"),
                CONSTRAINT "CHK_b73a74962d92c67e7cb3dcf98d" CHECK (
                    status <> 'paid'
                    OR receipt_no IS NOT NULL
                ),
                CONSTRAINT "CHK_6824342d549d71576e1da94d0c" CHECK (status IN ('open', 'parked', 'paid', 'voided')),
                CONSTRAINT "PK_d03891c457cbcd22974732b5de2" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7239c2bc5c79e27d7b671a7bbd" ON "sale" ("shop_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "payment" (
                "id" uuid NOT NULL,
                "shop_id" uuid NOT NULL,
                "sale_id" uuid,
                "tender" text NOT NULL,
                "amount" integer NOT NULL,
                "tendered" integer,
                "status" text NOT NULL,
                "processor_ref" text,
                "staff_id" uuid,
                "till_id" uuid,
                "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "CHK_932a8a777ff73747dda734bb13" CHECK (status IN ('pending', 'succeeded', 'failed')),
                CONSTRAINT "CHK_1cd0c75b76c6c671819a7d5245" CHECK (tender IN ('card', 'cash', 'account', 'voucher')),
                CONSTRAINT "PK_fcaec7df5adf9cac408c686b2ab" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_bc56e590fe8376d8b2b14c62ac" ON "payment" ("sale_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_4bd9c20563c6af6883a93d0ee6" ON "payment" ("shop_id", "at")
        `);
    await queryRunner.query(`
            CREATE TABLE "stock_movement" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "title_id" uuid NOT NULL,
                "qty" integer NOT NULL,
                "reserved_qty" integer NOT NULL DEFAULT '0',
                "reason" text NOT NULL,
                "ref_id" uuid,
                "ref_number" integer,
                "note" text NOT NULL DEFAULT '',
                "staff_id" uuid,
                "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "CHK_d6a412327e3bcaded655f8e622" CHECK (
                    reason IN (
                        'opening',
                        'sale',
                        'void',
                        'return',
                        'receive',
                        'adjust',
                        'supplierReturn',
                        'stocktake',
                        'webReserve',
                        'webRelease',
                        'specialOrderReserve',
                        'specialOrderRelease'
                    )
                ),
                CONSTRAINT "PK_9fe1232f916686ae8cf00294749" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_a8ee60faa45ca226fe2dd4c1ec" ON "stock_movement" ("title_id", "ref_id")
            WHERE reason = 'adjust'
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c3b559c93fb1fe165c42369194" ON "stock_movement" ("title_id", "at", "id")
        `);
    await queryRunner.query(`
            ALTER TABLE "customer"
            ADD CONSTRAINT "FK_561fe80ab7b151f18c4a6f74403" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "supplier"
            ADD CONSTRAINT "FK_b5b8c8c20a40cd2d682844a65c4" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "shop_counter"
            ADD CONSTRAINT "FK_b88ed14681fb610188915f6e394" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "search_word"
            ADD CONSTRAINT "FK_fdcd1e6320c4cc5146af36cf7df" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "title"
            ADD CONSTRAINT "FK_a476bd130b354444e0bb4c459b5" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "title"
            ADD CONSTRAINT "FK_82fe79bea44189b8cec46055ea7" FOREIGN KEY ("supplier_id") REFERENCES "supplier"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "staff"
            ADD CONSTRAINT "FK_8c972e549172bff309ceb019a7e" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "session"
            ADD CONSTRAINT "FK_3fc7f914ebdcf2bd398d68f8d96" FOREIGN KEY ("staff_id") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sale_line"
            ADD CONSTRAINT "FK_dae4e303534ec6e1ef33a7d401b" FOREIGN KEY ("sale_id") REFERENCES "sale"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sale_line"
            ADD CONSTRAINT "FK_cb6c53bdfac90ca0f593d5afba8" FOREIGN KEY ("title_id") REFERENCES "title"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD CONSTRAINT "FK_9fd90f6864bfc3d4b00b07d1f8f" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD CONSTRAINT "FK_212208e27e3ec5a5cdde4954df7" FOREIGN KEY ("staff_id") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sale"
            ADD CONSTRAINT "FK_89809b48d46cc3eae0565c016e4" FOREIGN KEY ("customer_id") REFERENCES "customer"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD CONSTRAINT "FK_bc56e590fe8376d8b2b14c62ac0" FOREIGN KEY ("sale_id") REFERENCES "sale"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD CONSTRAINT "FK_f0662f97638fcfe621e3c371fa9" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "payment"
            ADD CONSTRAINT "FK_3a8586e01dd9993b7df293eb586" FOREIGN KEY ("staff_id") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stock_movement"
            ADD CONSTRAINT "FK_ce76c3b57e6a57276b64f116f25" FOREIGN KEY ("staff_id") REFERENCES "staff"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stock_movement"
            ADD CONSTRAINT "FK_bb1ac6377c86aa5322d6c282f19" FOREIGN KEY ("title_id") REFERENCES "title"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "stock_movement" DROP CONSTRAINT "FK_bb1ac6377c86aa5322d6c282f19"
        `);
    await queryRunner.query(`
            ALTER TABLE "stock_movement" DROP CONSTRAINT "FK_ce76c3b57e6a57276b64f116f25"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP CONSTRAINT "FK_3a8586e01dd9993b7df293eb586"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP CONSTRAINT "FK_f0662f97638fcfe621e3c371fa9"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment" DROP CONSTRAINT "FK_bc56e590fe8376d8b2b14c62ac0"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP CONSTRAINT "FK_89809b48d46cc3eae0565c016e4"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP CONSTRAINT "FK_212208e27e3ec5a5cdde4954df7"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale" DROP CONSTRAINT "FK_9fd90f6864bfc3d4b00b07d1f8f"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale_line" DROP CONSTRAINT "FK_cb6c53bdfac90ca0f593d5afba8"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale_line" DROP CONSTRAINT "FK_dae4e303534ec6e1ef33a7d401b"
        `);
    await queryRunner.query(`
            ALTER TABLE "session" DROP CONSTRAINT "FK_3fc7f914ebdcf2bd398d68f8d96"
        `);
    await queryRunner.query(`
            ALTER TABLE "staff" DROP CONSTRAINT "FK_8c972e549172bff309ceb019a7e"
        `);
    await queryRunner.query(`
            ALTER TABLE "title" DROP CONSTRAINT "FK_82fe79bea44189b8cec46055ea7"
        `);
    await queryRunner.query(`
            ALTER TABLE "title" DROP CONSTRAINT "FK_a476bd130b354444e0bb4c459b5"
        `);
    await queryRunner.query(`
            ALTER TABLE "search_word" DROP CONSTRAINT "FK_fdcd1e6320c4cc5146af36cf7df"
        `);
    await queryRunner.query(`
            ALTER TABLE "shop_counter" DROP CONSTRAINT "FK_b88ed14681fb610188915f6e394"
        `);
    await queryRunner.query(`
            ALTER TABLE "supplier" DROP CONSTRAINT "FK_b5b8c8c20a40cd2d682844a65c4"
        `);
    await queryRunner.query(`
            ALTER TABLE "customer" DROP CONSTRAINT "FK_561fe80ab7b151f18c4a6f74403"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c3b559c93fb1fe165c42369194"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a8ee60faa45ca226fe2dd4c1ec"
        `);
    await queryRunner.query(`
            DROP TABLE "stock_movement"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_4bd9c20563c6af6883a93d0ee6"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_bc56e590fe8376d8b2b14c62ac"
        `);
    await queryRunner.query(`
            DROP TABLE "payment"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7239c2bc5c79e27d7b671a7bbd"
        `);
    await queryRunner.query(`
            DROP TABLE "sale"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_cb6c53bdfac90ca0f593d5afba"
        `);
    await queryRunner.query(`
            DROP TABLE "sale_line"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3fc7f914ebdcf2bd398d68f8d9"
        `);
    await queryRunner.query(`
            DROP TABLE "session"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8c972e549172bff309ceb019a7"
        `);
    await queryRunner.query(`
            DROP TABLE "staff"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."title_isbn_key"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."title_barcode_key"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b9a4abf01ad376fedc94a8ef7e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_48ece3968d4fc9fc62ff78ac28"
        `);
    await queryRunner.query(`
            DROP TABLE "title"
        `);
    await queryRunner.query(`
            DROP TABLE "search_word"
        `);
    await queryRunner.query(`
            DROP TABLE "shop_counter"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a5f8a1f2cda84f9c441d9850a3"
        `);
    await queryRunner.query(`
            DROP TABLE "supplier"
        `);
    await queryRunner.query(`
            DROP TABLE "rate_limit"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e7c2b88e4f8640b21b8a238cc1"
        `);
    await queryRunner.query(`
            DROP TABLE "outbox_message"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_444086da0e87515956667e4ef4"
        `);
    await queryRunner.query(`
            DROP TABLE "customer"
        `);
    await queryRunner.query(`
            DROP TABLE "shop"
        `);
    await queryRunner.query(`
            DROP TABLE "sign_in_code"
        `);
  }
}
