import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "Shop",
  "Staff",
  "Devices",
  "CashUps",
  "Sales",
  "Customers",
  "Titles",
  "Reports",
  "SpecialOrders",
  "WebOrders",
  "ParkedBaskets",
  "Returns",
  "Imports",
  "PurchaseOrders",
  "Stocktakes",
  "SupplierReturns",
  "Suppliers",
  "Website",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      startSignIn: build.mutation<StartSignInApiResponse, StartSignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/start`,
          method: "POST",
          body: queryArg.startSignInBody,
        }),
        invalidatesTags: [],
      }),
      verifySignIn: build.mutation<VerifySignInApiResponse, VerifySignInApiArg>(
        {
          query: (queryArg) => ({
            url: `/auth/verify`,
            method: "POST",
            body: queryArg.verifySignInBody,
          }),
          invalidatesTags: [],
        },
      ),
      getSession: build.query<GetSessionApiResponse, GetSessionApiArg>({
        query: () => ({ url: `/auth/session` }),
        providesTags: ["Shop", "Staff"],
      }),
      deleteSession: build.mutation<
        DeleteSessionApiResponse,
        DeleteSessionApiArg
      >({
        query: () => ({ url: `/auth/session`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      getTerminalAssignment: build.query<
        GetTerminalAssignmentApiResponse,
        GetTerminalAssignmentApiArg
      >({
        query: (queryArg) => ({
          url: `/card-terminals/assignment`,
          params: {
            terminalId: queryArg.terminalId,
          },
        }),
        providesTags: ["Devices"],
      }),
      assignTerminal: build.mutation<
        AssignTerminalApiResponse,
        AssignTerminalApiArg
      >({
        query: (queryArg) => ({
          url: `/card-terminals/assignment`,
          method: "PUT",
          body: queryArg.assignTerminalBody,
        }),
        invalidatesTags: ["Devices"],
      }),
      releaseTerminal: build.mutation<
        ReleaseTerminalApiResponse,
        ReleaseTerminalApiArg
      >({
        query: (queryArg) => ({
          url: `/card-terminals/assignment/${queryArg.tillId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Devices"],
      }),
      listCashUps: build.query<ListCashUpsApiResponse, ListCashUpsApiArg>({
        query: (queryArg) => ({
          url: `/cash-ups`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            tillId: queryArg.tillId,
          },
        }),
        providesTags: ["CashUps", "Sales", "Customers"],
      }),
      openCashUp: build.mutation<OpenCashUpApiResponse, OpenCashUpApiArg>({
        query: (queryArg) => ({
          url: `/cash-ups`,
          method: "POST",
          body: queryArg.openCashUpBody,
        }),
        invalidatesTags: ["CashUps"],
      }),
      getCashUp: build.query<GetCashUpApiResponse, GetCashUpApiArg>({
        query: (queryArg) => ({ url: `/cash-ups/${queryArg.id}` }),
        providesTags: ["CashUps", "Sales", "Customers"],
      }),
      createCashMovement: build.mutation<
        CreateCashMovementApiResponse,
        CreateCashMovementApiArg
      >({
        query: (queryArg) => ({
          url: `/cash-ups/${queryArg.id}/movements`,
          method: "POST",
          body: queryArg.createCashMovementBody,
        }),
        invalidatesTags: ["CashUps"],
      }),
      closeCashUp: build.mutation<CloseCashUpApiResponse, CloseCashUpApiArg>({
        query: (queryArg) => ({
          url: `/cash-ups/${queryArg.id}/close`,
          method: "POST",
          body: queryArg.closeCashUpBody,
        }),
        invalidatesTags: ["CashUps"],
      }),
      uploadCover: build.mutation<UploadCoverApiResponse, UploadCoverApiArg>({
        query: (queryArg) => ({
          url: `/titles/${queryArg.id}/cover`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["Titles"],
      }),
      deleteCover: build.mutation<DeleteCoverApiResponse, DeleteCoverApiArg>({
        query: (queryArg) => ({
          url: `/titles/${queryArg.id}/cover`,
          method: "DELETE",
        }),
        invalidatesTags: ["Titles"],
      }),
      listMovements: build.query<ListMovementsApiResponse, ListMovementsApiArg>(
        {
          query: (queryArg) => ({
            url: `/titles/${queryArg.id}/movements`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["Titles"],
        },
      ),
      adjustStock: build.mutation<AdjustStockApiResponse, AdjustStockApiArg>({
        query: (queryArg) => ({
          url: `/titles/${queryArg.id}/adjustments`,
          method: "POST",
          body: queryArg.adjustStockBody,
        }),
        invalidatesTags: ["Titles"],
      }),
      recordAccountPayment: build.mutation<
        RecordAccountPaymentApiResponse,
        RecordAccountPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/customers/${queryArg.id}/payments`,
          method: "POST",
          body: queryArg.recordAccountPaymentBody,
        }),
        invalidatesTags: ["Customers", "CashUps", "Reports"],
      }),
      reverseAccountPayment: build.mutation<
        ReverseAccountPaymentApiResponse,
        ReverseAccountPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/customers/${queryArg.id}/payments/${queryArg.paymentId}/reversal`,
          method: "POST",
          body: queryArg.reverseAccountPaymentBody,
        }),
        invalidatesTags: ["Customers", "CashUps", "Reports"],
      }),
      payOutCredit: build.mutation<PayOutCreditApiResponse, PayOutCreditApiArg>(
        {
          query: (queryArg) => ({
            url: `/customers/${queryArg.id}/payouts`,
            method: "POST",
            body: queryArg.payOutCreditBody,
          }),
          invalidatesTags: ["Customers", "CashUps", "Reports"],
        },
      ),
      listCustomers: build.query<ListCustomersApiResponse, ListCustomersApiArg>(
        {
          query: (queryArg) => ({
            url: `/customers`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              q: queryArg.q,
              filter: queryArg.filter,
            },
          }),
          providesTags: ["Customers"],
        },
      ),
      createCustomer: build.mutation<
        CreateCustomerApiResponse,
        CreateCustomerApiArg
      >({
        query: (queryArg) => ({
          url: `/customers`,
          method: "POST",
          body: queryArg.createCustomerBody,
        }),
        invalidatesTags: ["Customers"],
      }),
      countCustomers: build.query<
        CountCustomersApiResponse,
        CountCustomersApiArg
      >({
        query: () => ({ url: `/customers/counts` }),
        providesTags: ["Customers"],
      }),
      getCustomer: build.query<GetCustomerApiResponse, GetCustomerApiArg>({
        query: (queryArg) => ({ url: `/customers/${queryArg.id}` }),
        providesTags: ["Customers"],
      }),
      updateCustomer: build.mutation<
        UpdateCustomerApiResponse,
        UpdateCustomerApiArg
      >({
        query: (queryArg) => ({
          url: `/customers/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.updateCustomerBody,
        }),
        invalidatesTags: ["Customers"],
      }),
      eraseCustomer: build.mutation<
        EraseCustomerApiResponse,
        EraseCustomerApiArg
      >({
        query: (queryArg) => ({
          url: `/customers/${queryArg.id}/erase`,
          method: "POST",
        }),
        invalidatesTags: [
          "Customers",
          "Sales",
          "SpecialOrders",
          "WebOrders",
          "ParkedBaskets",
        ],
      }),
      listAccountEntries: build.query<
        ListAccountEntriesApiResponse,
        ListAccountEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/customers/${queryArg.id}/entries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Customers"],
      }),
      getStatement: build.query<GetStatementApiResponse, GetStatementApiArg>({
        query: (queryArg) => ({
          url: `/customers/${queryArg.id}/statement`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["Customers"],
      }),
      listStalePayments: build.query<
        ListStalePaymentsApiResponse,
        ListStalePaymentsApiArg
      >({
        query: (queryArg) => ({
          url: `/payments/stale`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            tillId: queryArg.tillId,
          },
        }),
        providesTags: [],
      }),
      settlePayment: build.mutation<
        SettlePaymentApiResponse,
        SettlePaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/payments/${queryArg.id}/settlement`,
          method: "POST",
          body: queryArg.settlePaymentBody,
        }),
        invalidatesTags: [
          "Sales",
          "Titles",
          "Returns",
          "Customers",
          "WebOrders",
          "SpecialOrders",
        ],
      }),
      exportTitles: build.query<ExportTitlesApiResponse, ExportTitlesApiArg>({
        query: () => ({ url: `/exports/titles` }),
        providesTags: [],
      }),
      exportCustomers: build.query<
        ExportCustomersApiResponse,
        ExportCustomersApiArg
      >({
        query: () => ({ url: `/exports/customers` }),
        providesTags: [],
      }),
      exportSales: build.query<ExportSalesApiResponse, ExportSalesApiArg>({
        query: (queryArg) => ({
          url: `/exports/sales`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: [],
      }),
      exportMovements: build.query<
        ExportMovementsApiResponse,
        ExportMovementsApiArg
      >({
        query: (queryArg) => ({
          url: `/exports/movements`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: [],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      listImports: build.query<ListImportsApiResponse, ListImportsApiArg>({
        query: () => ({ url: `/imports` }),
        providesTags: ["Imports"],
      }),
      createImport: build.mutation<CreateImportApiResponse, CreateImportApiArg>(
        {
          query: (queryArg) => ({
            url: `/imports`,
            method: "POST",
            body: queryArg.body,
            params: {
              kind: queryArg.kind,
            },
          }),
          invalidatesTags: ["Imports"],
        },
      ),
      previewImport: build.mutation<
        PreviewImportApiResponse,
        PreviewImportApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${queryArg.id}/preview`,
          method: "POST",
          body: queryArg.previewImportBody,
        }),
        invalidatesTags: ["Imports"],
      }),
      listImportRows: build.query<
        ListImportRowsApiResponse,
        ListImportRowsApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${queryArg.id}/rows`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            filter: queryArg.filter,
          },
        }),
        providesTags: ["Imports"],
      }),
      exportRefusedRows: build.query<
        ExportRefusedRowsApiResponse,
        ExportRefusedRowsApiArg
      >({
        query: (queryArg) => ({ url: `/imports/${queryArg.id}/refused-rows` }),
        providesTags: [],
      }),
      startImport: build.mutation<StartImportApiResponse, StartImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${queryArg.id}/start`,
          method: "POST",
        }),
        invalidatesTags: ["Imports"],
      }),
      deleteImport: build.mutation<DeleteImportApiResponse, DeleteImportApiArg>(
        {
          query: (queryArg) => ({
            url: `/imports/${queryArg.id}`,
            method: "DELETE",
          }),
          invalidatesTags: ["Imports"],
        },
      ),
      listReturns: build.query<ListReturnsApiResponse, ListReturnsApiArg>({
        query: (queryArg) => ({
          url: `/returns`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            filter: queryArg.filter,
          },
        }),
        providesTags: ["Returns"],
      }),
      createReturn: build.mutation<CreateReturnApiResponse, CreateReturnApiArg>(
        {
          query: (queryArg) => ({
            url: `/returns`,
            method: "POST",
            body: queryArg.createReturnBody,
          }),
          invalidatesTags: [
            "Returns",
            "Sales",
            "Titles",
            "Customers",
            "Reports",
          ],
        },
      ),
      getReturn: build.query<GetReturnApiResponse, GetReturnApiArg>({
        query: (queryArg) => ({ url: `/returns/${queryArg.id}` }),
        providesTags: ["Returns"],
      }),
      refundReturn: build.mutation<RefundReturnApiResponse, RefundReturnApiArg>(
        {
          query: (queryArg) => ({
            url: `/returns/${queryArg.id}/refunds`,
            method: "POST",
            body: queryArg.refundReturnBody,
          }),
          invalidatesTags: ["Returns", "Sales", "Customers", "Reports"],
        },
      ),
      listStaff: build.query<ListStaffApiResponse, ListStaffApiArg>({
        query: (queryArg) => ({
          url: `/staff`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Staff"],
      }),
      createStaff: build.mutation<CreateStaffApiResponse, CreateStaffApiArg>({
        query: (queryArg) => ({
          url: `/staff`,
          method: "POST",
          body: queryArg.createStaffBody,
        }),
        invalidatesTags: ["Staff"],
      }),
      updateStaff: build.mutation<UpdateStaffApiResponse, UpdateStaffApiArg>({
        query: (queryArg) => ({
          url: `/staff/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.updateStaffBody,
        }),
        invalidatesTags: ["Staff"],
      }),
      setStaffPin: build.mutation<SetStaffPinApiResponse, SetStaffPinApiArg>({
        query: (queryArg) => ({
          url: `/staff/${queryArg.id}/pin`,
          method: "PUT",
          body: queryArg.setPinBody,
        }),
        invalidatesTags: ["Staff"],
      }),
      switchStaff: build.mutation<SwitchStaffApiResponse, SwitchStaffApiArg>({
        query: (queryArg) => ({
          url: `/auth/switch`,
          method: "POST",
          body: queryArg.pinCredentials,
        }),
        invalidatesTags: [],
      }),
      listSales: build.query<ListSalesApiResponse, ListSalesApiArg>({
        query: (queryArg) => ({
          url: `/sales`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            filter: queryArg.filter,
            date: queryArg.date,
            customerId: queryArg.customerId,
          },
        }),
        providesTags: ["Sales"],
      }),
      createSale: build.mutation<CreateSaleApiResponse, CreateSaleApiArg>({
        query: (queryArg) => ({
          url: `/sales`,
          method: "POST",
          body: queryArg.createSaleBody,
        }),
        invalidatesTags: [
          "Sales",
          "Titles",
          "Customers",
          "WebOrders",
          "SpecialOrders",
        ],
      }),
      getSaleDetails: build.query<
        GetSaleDetailsApiResponse,
        GetSaleDetailsApiArg
      >({
        query: (queryArg) => ({ url: `/sales/${queryArg.id}/details` }),
        providesTags: ["Sales", "Returns"],
      }),
      emailReceipt: build.mutation<EmailReceiptApiResponse, EmailReceiptApiArg>(
        {
          query: (queryArg) => ({
            url: `/receipt-emails`,
            method: "POST",
            body: queryArg.emailReceiptBody,
          }),
          invalidatesTags: [],
        },
      ),
      listPurchaseOrders: build.query<
        ListPurchaseOrdersApiResponse,
        ListPurchaseOrdersApiArg
      >({
        query: (queryArg) => ({
          url: `/purchase-orders`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            status: queryArg.status,
            supplierId: queryArg.supplierId,
          },
        }),
        providesTags: ["PurchaseOrders"],
      }),
      createPurchaseOrder: build.mutation<
        CreatePurchaseOrderApiResponse,
        CreatePurchaseOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/purchase-orders`,
          method: "POST",
          body: queryArg.createPurchaseOrderBody,
        }),
        invalidatesTags: ["PurchaseOrders"],
      }),
      getPurchaseOrder: build.query<
        GetPurchaseOrderApiResponse,
        GetPurchaseOrderApiArg
      >({
        query: (queryArg) => ({ url: `/purchase-orders/${queryArg.id}` }),
        providesTags: ["PurchaseOrders"],
      }),
      updatePurchaseOrder: build.mutation<
        UpdatePurchaseOrderApiResponse,
        UpdatePurchaseOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/purchase-orders/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.updatePurchaseOrderBody,
        }),
        invalidatesTags: ["PurchaseOrders"],
      }),
      sendPurchaseOrder: build.mutation<
        SendPurchaseOrderApiResponse,
        SendPurchaseOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/purchase-orders/${queryArg.id}/send`,
          method: "POST",
        }),
        invalidatesTags: ["PurchaseOrders"],
      }),
      closePurchaseOrder: build.mutation<
        ClosePurchaseOrderApiResponse,
        ClosePurchaseOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/purchase-orders/${queryArg.id}/close`,
          method: "POST",
        }),
        invalidatesTags: ["PurchaseOrders"],
      }),
      cancelPurchaseOrder: build.mutation<
        CancelPurchaseOrderApiResponse,
        CancelPurchaseOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/purchase-orders/${queryArg.id}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["PurchaseOrders"],
      }),
      receivePurchaseOrder: build.mutation<
        ReceivePurchaseOrderApiResponse,
        ReceivePurchaseOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/purchase-orders/${queryArg.id}/deliveries`,
          method: "POST",
          body: queryArg.receiveOrderBody,
        }),
        invalidatesTags: ["PurchaseOrders", "SpecialOrders", "Titles"],
      }),
      receiveWithoutOrder: build.mutation<
        ReceiveWithoutOrderApiResponse,
        ReceiveWithoutOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/deliveries`,
          method: "POST",
          body: queryArg.receiveWithoutOrderBody,
        }),
        invalidatesTags: ["PurchaseOrders", "SpecialOrders", "Titles"],
      }),
      listOrderSuggestions: build.query<
        ListOrderSuggestionsApiResponse,
        ListOrderSuggestionsApiArg
      >({
        query: (queryArg) => ({
          url: `/order-suggestions`,
          params: {
            basis: queryArg.basis,
            supplierId: queryArg.supplierId,
            scope: queryArg.scope,
            excludedOrderId: queryArg.excludedOrderId,
          },
        }),
        providesTags: [],
      }),
      lookUpTitleDemand: build.mutation<
        LookUpTitleDemandApiResponse,
        LookUpTitleDemandApiArg
      >({
        query: (queryArg) => ({
          url: `/order-suggestions/lookup`,
          method: "POST",
          body: queryArg.lookUpTitlesBody,
        }),
        invalidatesTags: [],
      }),
      listOpenOrderLines: build.query<
        ListOpenOrderLinesApiResponse,
        ListOpenOrderLinesApiArg
      >({
        query: (queryArg) => ({ url: `/titles/${queryArg.id}/open-orders` }),
        providesTags: ["PurchaseOrders"],
      }),
      listSpecialOrders: build.query<
        ListSpecialOrdersApiResponse,
        ListSpecialOrdersApiArg
      >({
        query: (queryArg) => ({
          url: `/special-orders`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            status: queryArg.status,
          },
        }),
        providesTags: ["SpecialOrders"],
      }),
      createSpecialOrder: build.mutation<
        CreateSpecialOrderApiResponse,
        CreateSpecialOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/special-orders`,
          method: "POST",
          body: queryArg.createSpecialOrderBody,
        }),
        invalidatesTags: ["SpecialOrders"],
      }),
      countSpecialOrders: build.query<
        CountSpecialOrdersApiResponse,
        CountSpecialOrdersApiArg
      >({
        query: () => ({ url: `/special-orders/count` }),
        providesTags: ["SpecialOrders"],
      }),
      getSpecialOrder: build.query<
        GetSpecialOrderApiResponse,
        GetSpecialOrderApiArg
      >({
        query: (queryArg) => ({ url: `/special-orders/${queryArg.id}` }),
        providesTags: ["SpecialOrders", "Titles"],
      }),
      reserveSpecialOrder: build.mutation<
        ReserveSpecialOrderApiResponse,
        ReserveSpecialOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/special-orders/${queryArg.id}/reserve`,
          method: "POST",
        }),
        invalidatesTags: ["SpecialOrders", "Titles"],
      }),
      cancelSpecialOrder: build.mutation<
        CancelSpecialOrderApiResponse,
        CancelSpecialOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/special-orders/${queryArg.id}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["SpecialOrders", "Titles"],
      }),
      addSalePayment: build.mutation<
        AddSalePaymentApiResponse,
        AddSalePaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/sales/${queryArg.id}/payments`,
          method: "POST",
          body: queryArg.addSalePaymentBody,
        }),
        invalidatesTags: [
          "Sales",
          "Titles",
          "Customers",
          "WebOrders",
          "SpecialOrders",
        ],
      }),
      getSale: build.query<GetSaleApiResponse, GetSaleApiArg>({
        query: (queryArg) => ({ url: `/sales/${queryArg.id}` }),
        providesTags: ["Sales"],
      }),
      abandonSale: build.mutation<AbandonSaleApiResponse, AbandonSaleApiArg>({
        query: (queryArg) => ({
          url: `/sales/${queryArg.id}/abandon`,
          method: "POST",
          body: queryArg.abandonSaleBody,
        }),
        invalidatesTags: [
          "Sales",
          "Titles",
          "Customers",
          "WebOrders",
          "SpecialOrders",
        ],
      }),
      voidSale: build.mutation<VoidSaleApiResponse, VoidSaleApiArg>({
        query: (queryArg) => ({
          url: `/sales/${queryArg.id}/void`,
          method: "POST",
          body: queryArg.voidSaleBody,
        }),
        invalidatesTags: [
          "Sales",
          "Titles",
          "Customers",
          "WebOrders",
          "SpecialOrders",
        ],
      }),
      refundSale: build.mutation<RefundSaleApiResponse, RefundSaleApiArg>({
        query: (queryArg) => ({
          url: `/sales/${queryArg.id}/refunds`,
          method: "POST",
          body: queryArg.refundSaleBody,
        }),
        invalidatesTags: [
          "Sales",
          "Titles",
          "Customers",
          "WebOrders",
          "SpecialOrders",
        ],
      }),
      importOnix: build.mutation<ImportOnixApiResponse, ImportOnixApiArg>({
        query: (queryArg) => ({
          url: `/reference-titles/onix`,
          method: "POST",
          body: queryArg.body,
          params: {
            defaultCurrency: queryArg.defaultCurrency,
          },
        }),
        invalidatesTags: ["Imports"],
      }),
      countReferenceTitles: build.query<
        CountReferenceTitlesApiResponse,
        CountReferenceTitlesApiArg
      >({
        query: () => ({ url: `/reference-titles/count` }),
        providesTags: ["Imports"],
      }),
      findReferenceTitle: build.query<
        FindReferenceTitleApiResponse,
        FindReferenceTitleApiArg
      >({
        query: (queryArg) => ({ url: `/reference-titles/${queryArg.isbn}` }),
        providesTags: ["Imports"],
      }),
      listParkedBaskets: build.query<
        ListParkedBasketsApiResponse,
        ListParkedBasketsApiArg
      >({
        query: (queryArg) => ({
          url: `/parked-baskets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["ParkedBaskets"],
      }),
      parkBasket: build.mutation<ParkBasketApiResponse, ParkBasketApiArg>({
        query: (queryArg) => ({
          url: `/parked-baskets`,
          method: "POST",
          body: queryArg.parkBasketBody,
        }),
        invalidatesTags: ["ParkedBaskets"],
      }),
      resumeBasket: build.mutation<ResumeBasketApiResponse, ResumeBasketApiArg>(
        {
          query: (queryArg) => ({
            url: `/parked-baskets/${queryArg.id}/resumption`,
            method: "POST",
          }),
          invalidatesTags: ["ParkedBaskets"],
        },
      ),
      listPriceDifferences: build.query<
        ListPriceDifferencesApiResponse,
        ListPriceDifferencesApiArg
      >({
        query: (queryArg) => ({
          url: `/price-differences`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Sales"],
      }),
      listRemovedSales: build.query<
        ListRemovedSalesApiResponse,
        ListRemovedSalesApiArg
      >({
        query: (queryArg) => ({
          url: `/removed-sales`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Sales"],
      }),
      recordRemovedSale: build.mutation<
        RecordRemovedSaleApiResponse,
        RecordRemovedSaleApiArg
      >({
        query: (queryArg) => ({
          url: `/removed-sales`,
          method: "POST",
          body: queryArg.recordRemovedSaleBody,
        }),
        invalidatesTags: ["Sales"],
      }),
      getTakingsReport: build.query<
        GetTakingsReportApiResponse,
        GetTakingsReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/takings`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["Reports"],
      }),
      getSalesSummary: build.query<
        GetSalesSummaryApiResponse,
        GetSalesSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/summary`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["Reports"],
      }),
      listTitleSales: build.query<
        ListTitleSalesApiResponse,
        ListTitleSalesApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/titles`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            scope: queryArg.scope,
          },
        }),
        providesTags: ["Reports"],
      }),
      getTaxReport: build.query<GetTaxReportApiResponse, GetTaxReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/tax`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["Reports"],
      }),
      getMarginReport: build.query<
        GetMarginReportApiResponse,
        GetMarginReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/margin`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["Reports"],
      }),
      getStockValueReport: build.query<
        GetStockValueReportApiResponse,
        GetStockValueReportApiArg
      >({
        query: () => ({ url: `/reports/stock-value` }),
        providesTags: ["Reports"],
      }),
      listSlowStock: build.query<ListSlowStockApiResponse, ListSlowStockApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports/slow-stock`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              since: queryArg.since,
            },
          }),
          providesTags: ["Reports"],
        },
      ),
      getShop: build.query<GetShopApiResponse, GetShopApiArg>({
        query: () => ({ url: `/shop` }),
        providesTags: ["Shop"],
      }),
      createShop: build.mutation<CreateShopApiResponse, CreateShopApiArg>({
        query: (queryArg) => ({
          url: `/shop`,
          method: "POST",
          body: queryArg.createShopBody,
        }),
        invalidatesTags: ["Shop"],
      }),
      updateShop: build.mutation<UpdateShopApiResponse, UpdateShopApiArg>({
        query: (queryArg) => ({
          url: `/shop`,
          method: "PATCH",
          body: queryArg.updateShopBody,
        }),
        invalidatesTags: ["Shop"],
      }),
      listStocktakes: build.query<
        ListStocktakesApiResponse,
        ListStocktakesApiArg
      >({
        query: (queryArg) => ({
          url: `/stocktakes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Stocktakes"],
      }),
      createStocktake: build.mutation<
        CreateStocktakeApiResponse,
        CreateStocktakeApiArg
      >({
        query: (queryArg) => ({
          url: `/stocktakes`,
          method: "POST",
          body: queryArg.createStocktakeBody,
        }),
        invalidatesTags: ["Stocktakes"],
      }),
      getStocktake: build.query<GetStocktakeApiResponse, GetStocktakeApiArg>({
        query: (queryArg) => ({ url: `/stocktakes/${queryArg.id}` }),
        providesTags: ["Stocktakes"],
      }),
      getStocktakeProgress: build.query<
        GetStocktakeProgressApiResponse,
        GetStocktakeProgressApiArg
      >({
        query: (queryArg) => ({ url: `/stocktakes/${queryArg.id}/progress` }),
        providesTags: ["Stocktakes"],
      }),
      listCountedTitles: build.query<
        ListCountedTitlesApiResponse,
        ListCountedTitlesApiArg
      >({
        query: (queryArg) => ({
          url: `/stocktakes/${queryArg.id}/counts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Stocktakes"],
      }),
      addStocktakeCounts: build.mutation<
        AddStocktakeCountsApiResponse,
        AddStocktakeCountsApiArg
      >({
        query: (queryArg) => ({
          url: `/stocktakes/${queryArg.id}/counts`,
          method: "POST",
          body: queryArg.addCountsBody,
        }),
        invalidatesTags: ["Stocktakes"],
      }),
      getStocktakeReview: build.query<
        GetStocktakeReviewApiResponse,
        GetStocktakeReviewApiArg
      >({
        query: (queryArg) => ({ url: `/stocktakes/${queryArg.id}/review` }),
        providesTags: ["Stocktakes"],
      }),
      listStocktakeReviewLines: build.query<
        ListStocktakeReviewLinesApiResponse,
        ListStocktakeReviewLinesApiArg
      >({
        query: (queryArg) => ({
          url: `/stocktakes/${queryArg.id}/review/lines`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            group: queryArg.group,
          },
        }),
        providesTags: ["Stocktakes"],
      }),
      postStocktake: build.mutation<
        PostStocktakeApiResponse,
        PostStocktakeApiArg
      >({
        query: (queryArg) => ({
          url: `/stocktakes/${queryArg.id}/posting`,
          method: "POST",
          body: queryArg.postStocktakeBody,
        }),
        invalidatesTags: ["Stocktakes", "Titles", "Reports"],
      }),
      cancelStocktake: build.mutation<
        CancelStocktakeApiResponse,
        CancelStocktakeApiArg
      >({
        query: (queryArg) => ({
          url: `/stocktakes/${queryArg.id}/cancellation`,
          method: "POST",
        }),
        invalidatesTags: ["Stocktakes"],
      }),
      listSupplierReturns: build.query<
        ListSupplierReturnsApiResponse,
        ListSupplierReturnsApiArg
      >({
        query: (queryArg) => ({
          url: `/supplier-returns`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            status: queryArg.status,
          },
        }),
        providesTags: ["SupplierReturns"],
      }),
      createSupplierReturn: build.mutation<
        CreateSupplierReturnApiResponse,
        CreateSupplierReturnApiArg
      >({
        query: (queryArg) => ({
          url: `/supplier-returns`,
          method: "POST",
          body: queryArg.createSupplierReturnBody,
        }),
        invalidatesTags: ["SupplierReturns"],
      }),
      getSupplierReturn: build.query<
        GetSupplierReturnApiResponse,
        GetSupplierReturnApiArg
      >({
        query: (queryArg) => ({ url: `/supplier-returns/${queryArg.id}` }),
        providesTags: ["SupplierReturns"],
      }),
      replaceSupplierReturn: build.mutation<
        ReplaceSupplierReturnApiResponse,
        ReplaceSupplierReturnApiArg
      >({
        query: (queryArg) => ({
          url: `/supplier-returns/${queryArg.id}`,
          method: "PUT",
          body: queryArg.supplierReturnDraft,
        }),
        invalidatesTags: ["SupplierReturns"],
      }),
      shipSupplierReturn: build.mutation<
        ShipSupplierReturnApiResponse,
        ShipSupplierReturnApiArg
      >({
        query: (queryArg) => ({
          url: `/supplier-returns/${queryArg.id}/ship`,
          method: "POST",
          body: queryArg.shipSupplierReturnBody,
        }),
        invalidatesTags: ["SupplierReturns", "Titles"],
      }),
      recordSupplierCredit: build.mutation<
        RecordSupplierCreditApiResponse,
        RecordSupplierCreditApiArg
      >({
        query: (queryArg) => ({
          url: `/supplier-returns/${queryArg.id}/credit`,
          method: "PUT",
          body: queryArg.supplierCreditBody,
        }),
        invalidatesTags: ["SupplierReturns"],
      }),
      cancelSupplierReturn: build.mutation<
        CancelSupplierReturnApiResponse,
        CancelSupplierReturnApiArg
      >({
        query: (queryArg) => ({
          url: `/supplier-returns/${queryArg.id}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["SupplierReturns"],
      }),
      listSuppliers: build.query<ListSuppliersApiResponse, ListSuppliersApiArg>(
        {
          query: (queryArg) => ({
            url: `/suppliers`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              q: queryArg.q,
              filter: queryArg.filter,
            },
          }),
          providesTags: ["Suppliers"],
        },
      ),
      createSupplier: build.mutation<
        CreateSupplierApiResponse,
        CreateSupplierApiArg
      >({
        query: (queryArg) => ({
          url: `/suppliers`,
          method: "POST",
          body: queryArg.createSupplierBody,
        }),
        invalidatesTags: ["Suppliers"],
      }),
      getSupplier: build.query<GetSupplierApiResponse, GetSupplierApiArg>({
        query: (queryArg) => ({ url: `/suppliers/${queryArg.id}` }),
        providesTags: ["Suppliers"],
      }),
      updateSupplier: build.mutation<
        UpdateSupplierApiResponse,
        UpdateSupplierApiArg
      >({
        query: (queryArg) => ({
          url: `/suppliers/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.updateSupplierBody,
        }),
        invalidatesTags: ["Suppliers", "PurchaseOrders", "SupplierReturns"],
      }),
      listTitles: build.query<ListTitlesApiResponse, ListTitlesApiArg>({
        query: (queryArg) => ({
          url: `/titles`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            filter: queryArg.filter,
          },
        }),
        providesTags: ["Titles"],
      }),
      createTitle: build.mutation<CreateTitleApiResponse, CreateTitleApiArg>({
        query: (queryArg) => ({
          url: `/titles`,
          method: "POST",
          body: queryArg.createTitleBody,
        }),
        invalidatesTags: ["Titles"],
      }),
      countTitles: build.query<CountTitlesApiResponse, CountTitlesApiArg>({
        query: () => ({ url: `/titles/counts` }),
        providesTags: ["Titles"],
      }),
      getTitle: build.query<GetTitleApiResponse, GetTitleApiArg>({
        query: (queryArg) => ({ url: `/titles/${queryArg.id}` }),
        providesTags: ["Titles"],
      }),
      updateTitle: build.mutation<UpdateTitleApiResponse, UpdateTitleApiArg>({
        query: (queryArg) => ({
          url: `/titles/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.updateTitleBody,
        }),
        invalidatesTags: ["Titles"],
      }),
      listCatalogueChanges: build.query<
        ListCatalogueChangesApiResponse,
        ListCatalogueChangesApiArg
      >({
        query: (queryArg) => ({
          url: `/catalogue/changes`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: [],
      }),
      listPopularTitles: build.query<
        ListPopularTitlesApiResponse,
        ListPopularTitlesApiArg
      >({
        query: () => ({ url: `/catalogue/popular` }),
        providesTags: [],
      }),
      listWebOrders: build.query<ListWebOrdersApiResponse, ListWebOrdersApiArg>(
        {
          query: (queryArg) => ({
            url: `/web-orders`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              q: queryArg.q,
              filter: queryArg.filter,
            },
          }),
          providesTags: ["WebOrders"],
        },
      ),
      countWebOrders: build.query<
        CountWebOrdersApiResponse,
        CountWebOrdersApiArg
      >({
        query: () => ({ url: `/web-orders/counts` }),
        providesTags: ["WebOrders"],
      }),
      getWebOrder: build.query<GetWebOrderApiResponse, GetWebOrderApiArg>({
        query: (queryArg) => ({ url: `/web-orders/${queryArg.id}` }),
        providesTags: ["WebOrders"],
      }),
      markWebOrderPicked: build.mutation<
        MarkWebOrderPickedApiResponse,
        MarkWebOrderPickedApiArg
      >({
        query: (queryArg) => ({
          url: `/web-orders/${queryArg.id}/picked`,
          method: "POST",
        }),
        invalidatesTags: ["WebOrders"],
      }),
      markWebOrderReady: build.mutation<
        MarkWebOrderReadyApiResponse,
        MarkWebOrderReadyApiArg
      >({
        query: (queryArg) => ({
          url: `/web-orders/${queryArg.id}/ready`,
          method: "POST",
        }),
        invalidatesTags: ["WebOrders"],
      }),
      markWebOrderShipped: build.mutation<
        MarkWebOrderShippedApiResponse,
        MarkWebOrderShippedApiArg
      >({
        query: (queryArg) => ({
          url: `/web-orders/${queryArg.id}/shipped`,
          method: "POST",
          body: queryArg.shipWebOrderBody,
        }),
        invalidatesTags: ["WebOrders", "Titles", "Sales", "Reports"],
      }),
      markWebOrderCollected: build.mutation<
        MarkWebOrderCollectedApiResponse,
        MarkWebOrderCollectedApiArg
      >({
        query: (queryArg) => ({
          url: `/web-orders/${queryArg.id}/collected`,
          method: "POST",
        }),
        invalidatesTags: ["WebOrders", "Titles", "Sales", "Reports"],
      }),
      cancelWebOrder: build.mutation<
        CancelWebOrderApiResponse,
        CancelWebOrderApiArg
      >({
        query: (queryArg) => ({
          url: `/web-orders/${queryArg.id}/cancel`,
          method: "POST",
          body: queryArg.cancelWebOrderBody,
        }),
        invalidatesTags: ["WebOrders", "Titles"],
      }),
      retryOnlineRefund: build.mutation<
        RetryOnlineRefundApiResponse,
        RetryOnlineRefundApiArg
      >({
        query: (queryArg) => ({
          url: `/web-orders/${queryArg.id}/refunds/${queryArg.refundId}/retry`,
          method: "POST",
        }),
        invalidatesTags: ["WebOrders"],
      }),
      settleOnlineRefund: build.mutation<
        SettleOnlineRefundApiResponse,
        SettleOnlineRefundApiArg
      >({
        query: (queryArg) => ({
          url: `/web-orders/${queryArg.id}/refunds/${queryArg.refundId}/settle`,
          method: "POST",
        }),
        invalidatesTags: ["WebOrders", "Titles", "Sales", "Reports"],
      }),
      dismissPaymentWarning: build.mutation<
        DismissPaymentWarningApiResponse,
        DismissPaymentWarningApiArg
      >({
        query: (queryArg) => ({
          url: `/web-orders/${queryArg.id}/dismiss-warning`,
          method: "POST",
        }),
        invalidatesTags: ["WebOrders"],
      }),
      getWebsiteSettings: build.query<
        GetWebsiteSettingsApiResponse,
        GetWebsiteSettingsApiArg
      >({
        query: () => ({ url: `/website` }),
        providesTags: ["Website"],
      }),
      updateWebsiteSettings: build.mutation<
        UpdateWebsiteSettingsApiResponse,
        UpdateWebsiteSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/website`,
          method: "PATCH",
          body: queryArg.updateWebsiteSettingsBody,
        }),
        invalidatesTags: ["Website", "Shop"],
      }),
      setTitlesOnWeb: build.mutation<
        SetTitlesOnWebApiResponse,
        SetTitlesOnWebApiArg
      >({
        query: (queryArg) => ({
          url: `/website/titles`,
          method: "POST",
          body: queryArg.setTitlesOnWebBody,
        }),
        invalidatesTags: ["Titles"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type StartSignInApiResponse =
  /** status 200 Send a sign-in code by e-mail */ Empty;
export type StartSignInApiArg = {
  startSignInBody: StartSignInBody;
};
export type VerifySignInApiResponse =
  /** status 200 Exchange a sign-in code for a session token */ SignInResult;
export type VerifySignInApiArg = {
  verifySignInBody: VerifySignInBody;
};
export type GetSessionApiResponse =
  /** status 200 Get the staff member and shop, and renew the session */ Identity;
export type GetSessionApiArg = void;
export type DeleteSessionApiResponse = /** status 200 Sign out */ Empty;
export type DeleteSessionApiArg = void;
export type GetTerminalAssignmentApiResponse =
  /** status 200 Get the till that a card terminal belongs to */ TerminalAssignment;
export type GetTerminalAssignmentApiArg = {
  terminalId: string;
};
export type AssignTerminalApiResponse =
  /** status 200 Assign a card terminal to a till; a manager can move another till's */ TerminalAssignment;
export type AssignTerminalApiArg = {
  assignTerminalBody: AssignTerminalBody;
};
export type ReleaseTerminalApiResponse =
  /** status 200 Release a till's card terminal */ TerminalAssignment;
export type ReleaseTerminalApiArg = {
  tillId: string;
};
export type ListCashUpsApiResponse =
  /** status 200 List cash-ups, newest first */ CashUpPage;
export type ListCashUpsApiArg = {
  cursor?: string;
  limit?: number;
  tillId?: string;
};
export type OpenCashUpApiResponse =
  /** status 201 Open a till's cash-up with its float */ CashUp;
export type OpenCashUpApiArg = {
  openCashUpBody: OpenCashUpBody;
};
export type GetCashUpApiResponse = /** status 200 Get a cash-up */ CashUp;
export type GetCashUpApiArg = {
  id: string;
};
export type CreateCashMovementApiResponse =
  /** status 201 Pay cash in or out */ CashUp;
export type CreateCashMovementApiArg = {
  id: string;
  createCashMovementBody: CreateCashMovementBody;
};
export type CloseCashUpApiResponse =
  /** status 200 Close a cash-up with the counted cash */ CashUp;
export type CloseCashUpApiArg = {
  id: string;
  closeCashUpBody: CloseCashUpBody;
};
export type UploadCoverApiResponse =
  /** status 200 Set a title's cover from a JPEG, PNG or WebP file of at most 15 MB */ Title;
export type UploadCoverApiArg = {
  id: string;
  body: {
    file: Blob;
  };
};
export type DeleteCoverApiResponse =
  /** status 200 Remove a title's cover */ Title;
export type DeleteCoverApiArg = {
  id: string;
};
export type ListMovementsApiResponse =
  /** status 200 List a title's stock movements, newest first */ StockMovementPage;
export type ListMovementsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type AdjustStockApiResponse =
  /** status 201 Adjust a title's stock */ StockMovement;
export type AdjustStockApiArg = {
  id: string;
  adjustStockBody: AdjustStockBody;
};
export type RecordAccountPaymentApiResponse =
  /** status 201 Record a payment towards a customer's balance, once per clientId. A card payment starts as pending */ Payment;
export type RecordAccountPaymentApiArg = {
  id: string;
  recordAccountPaymentBody: RecordAccountPaymentBody;
};
export type ReverseAccountPaymentApiResponse =
  /** status 201 Give an account payment back, once per clientId. A card refund starts as pending */ Payment;
export type ReverseAccountPaymentApiArg = {
  id: string;
  paymentId: string;
  reverseAccountPaymentBody: ReverseAccountPaymentBody;
};
export type PayOutCreditApiResponse =
  /** status 201 Pay out part or all of a customer's credit balance, once per clientId */ Payment;
export type PayOutCreditApiArg = {
  id: string;
  payOutCreditBody: PayOutCreditBody;
};
export type ListCustomersApiResponse =
  /** status 200 List or search customers */ CustomerPage;
export type ListCustomersApiArg = {
  cursor?: string;
  limit?: number;
  q?: string;
  filter?: "all" | "owing" | "inCredit" | "overLimit";
};
export type CreateCustomerApiResponse =
  /** status 201 Create a customer with their opening balance */ Customer;
export type CreateCustomerApiArg = {
  createCustomerBody: CreateCustomerBody;
};
export type CountCustomersApiResponse =
  /** status 200 Count the customers under each filter */ CustomerCounts;
export type CountCustomersApiArg = void;
export type GetCustomerApiResponse = /** status 200 Get a customer */ Customer;
export type GetCustomerApiArg = {
  id: string;
};
export type UpdateCustomerApiResponse =
  /** status 200 Change a customer */ Customer;
export type UpdateCustomerApiArg = {
  id: string;
  updateCustomerBody: UpdateCustomerBody;
};
export type EraseCustomerApiResponse =
  /** status 200 Erase a customer's personal details and keep their figures */ Customer;
export type EraseCustomerApiArg = {
  id: string;
};
export type ListAccountEntriesApiResponse =
  /** status 200 List a customer's account entries, newest first */ AccountEntryPage;
export type ListAccountEntriesApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type GetStatementApiResponse =
  /** status 200 Get a customer's statement for a period */ Statement;
export type GetStatementApiArg = {
  id: string;
  from: string;
  to: string;
};
export type ListStalePaymentsApiResponse =
  /** status 200 List a till's card payments that have been pending for over five minutes */ PaymentPage;
export type ListStalePaymentsApiArg = {
  cursor?: string;
  limit?: number;
  tillId: string;
};
export type SettlePaymentApiResponse =
  /** status 200 Report the reader's outcome for a pending card payment or refund */ Payment;
export type SettlePaymentApiArg = {
  id: string;
  settlePaymentBody: SettlePaymentBody;
};
export type ExportTitlesApiResponse = unknown;
export type ExportTitlesApiArg = void;
export type ExportCustomersApiResponse = unknown;
export type ExportCustomersApiArg = void;
export type ExportSalesApiResponse = unknown;
export type ExportSalesApiArg = {
  from?: string;
  to?: string;
};
export type ExportMovementsApiResponse = unknown;
export type ExportMovementsApiArg = {
  from?: string;
  to?: string;
};
export type GetHealthApiResponse =
  /** status 200 Check that the database answers */ Empty;
export type GetHealthApiArg = void;
export type ListImportsApiResponse =
  /** status 200 List the current import of each kind */ ImportJobPage;
export type ListImportsApiArg = void;
export type CreateImportApiResponse =
  /** status 201 Upload a CSV, TSV or XLSX file and match its columns */ ImportJob;
export type CreateImportApiArg = {
  kind: "titles" | "customers";
  body: {
    file: Blob;
  };
};
export type PreviewImportApiResponse =
  /** status 200 Validate every row with a mapping */ ImportJob;
export type PreviewImportApiArg = {
  id: string;
  previewImportBody: PreviewImportBody;
};
export type ListImportRowsApiResponse =
  /** status 200 List the rows that have an outcome or a notice */ ImportRowPage;
export type ListImportRowsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
  filter: "create" | "update" | "unchanged" | "refused" | "notice";
};
export type ExportRefusedRowsApiResponse = unknown;
export type ExportRefusedRowsApiArg = {
  id: string;
};
export type StartImportApiResponse =
  /** status 200 Write the previewed rows in the background */ ImportJob;
export type StartImportApiArg = {
  id: string;
};
export type DeleteImportApiResponse =
  /** status 200 Discard or stop an import */ Empty;
export type DeleteImportApiArg = {
  id: string;
};
export type ListReturnsApiResponse =
  /** status 200 List returns, newest first */ SaleReturnPage;
export type ListReturnsApiArg = {
  cursor?: string;
  limit?: number;
  filter?: "all" | "unfinished";
};
export type CreateReturnApiResponse =
  /** status 201 Take items back and record their refund, once per clientId */ SaleReturn;
export type CreateReturnApiArg = {
  createReturnBody: CreateReturnBody;
};
export type GetReturnApiResponse = /** status 200 Get a return */ SaleReturn;
export type GetReturnApiArg = {
  id: string;
};
export type RefundReturnApiResponse =
  /** status 201 Refund what a failed card refund has left due, once per clientId */ SaleReturn;
export type RefundReturnApiArg = {
  id: string;
  refundReturnBody: RefundReturnBody;
};
export type ListStaffApiResponse =
  /** status 200 List staff by name */ StaffPage;
export type ListStaffApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateStaffApiResponse = /** status 201 Add a staff member */ Staff;
export type CreateStaffApiArg = {
  createStaffBody: CreateStaffBody;
};
export type UpdateStaffApiResponse =
  /** status 200 Rename, deactivate or reactivate a staff member, or change their role */ Staff;
export type UpdateStaffApiArg = {
  id: string;
  updateStaffBody: UpdateStaffBody;
};
export type SetStaffPinApiResponse =
  /** status 200 Set your own PIN, or that of someone you manage */ Empty;
export type SetStaffPinApiArg = {
  id: string;
  setPinBody: SetPinBody;
};
export type SwitchStaffApiResponse =
  /** status 200 Exchange a colleague's PIN for their token, whose first use ends the current session */ SignInResult;
export type SwitchStaffApiArg = {
  pinCredentials: PinCredentials;
};
export type ListSalesApiResponse =
  /** status 200 Find sales by receipt, title, customer or date, newest first */ SaleSummaryPage;
export type ListSalesApiArg = {
  cursor?: string;
  limit?: number;
  q?: string;
  filter?: "all" | "unfinished";
  date?: string;
  customerId?: string;
};
export type CreateSaleApiResponse =
  /** status 201 Record a sale, once per clientId */ Sale;
export type CreateSaleApiArg = {
  createSaleBody: CreateSaleBody;
};
export type GetSaleDetailsApiResponse =
  /** status 200 Get a sale with its returns and refundable payments */ SaleDetails;
export type GetSaleDetailsApiArg = {
  id: string;
};
export type EmailReceiptApiResponse =
  /** status 202 E-mail a sale's receipt */ Empty;
export type EmailReceiptApiArg = {
  emailReceiptBody: EmailReceiptBody;
};
export type ListPurchaseOrdersApiResponse =
  /** status 200 List purchase orders, newest first */ PurchaseOrderPage;
export type ListPurchaseOrdersApiArg = {
  cursor?: string;
  limit?: number;
  q?: string;
  status?: "draft" | "sent" | "partReceived" | "received" | "cancelled";
  supplierId?: string;
};
export type CreatePurchaseOrderApiResponse =
  /** status 201 Create a draft purchase order */ PurchaseOrder;
export type CreatePurchaseOrderApiArg = {
  createPurchaseOrderBody: CreatePurchaseOrderBody;
};
export type GetPurchaseOrderApiResponse =
  /** status 200 Get a purchase order with its lines and deliveries */ PurchaseOrder;
export type GetPurchaseOrderApiArg = {
  id: string;
};
export type UpdatePurchaseOrderApiResponse =
  /** status 200 Change a draft; lines that are not named are kept */ PurchaseOrder;
export type UpdatePurchaseOrderApiArg = {
  id: string;
  updatePurchaseOrderBody: UpdatePurchaseOrderBody;
};
export type SendPurchaseOrderApiResponse =
  /** status 200 Mark a draft as sent and set its due date */ PurchaseOrder;
export type SendPurchaseOrderApiArg = {
  id: string;
};
export type ClosePurchaseOrderApiResponse =
  /** status 200 Close a part-received order short */ PurchaseOrder;
export type ClosePurchaseOrderApiArg = {
  id: string;
};
export type CancelPurchaseOrderApiResponse =
  /** status 200 Cancel an order, keeping the stock that has arrived */ PurchaseOrder;
export type CancelPurchaseOrderApiArg = {
  id: string;
};
export type ReceivePurchaseOrderApiResponse =
  /** status 201 Receive a delivery against a purchase order */ DeliveryResult;
export type ReceivePurchaseOrderApiArg = {
  id: string;
  receiveOrderBody: ReceiveOrderBody;
};
export type ReceiveWithoutOrderApiResponse =
  /** status 201 Receive a delivery that has no order */ DeliveryResult;
export type ReceiveWithoutOrderApiArg = {
  receiveWithoutOrderBody: ReceiveWithoutOrderBody;
};
export type ListOrderSuggestionsApiResponse =
  /** status 200 Suggest titles and quantities for a purchase order */ TitleDemandList;
export type ListOrderSuggestionsApiArg = {
  basis?: "reorderLevel" | "sales";
  supplierId?: string;
  scope?: "shop" | "supplier";
  excludedOrderId?: string;
};
export type LookUpTitleDemandApiResponse =
  /** status 200 Get the cost, stock and demand of given titles */ TitleDemandList;
export type LookUpTitleDemandApiArg = {
  lookUpTitlesBody: LookUpTitlesBody;
};
export type ListOpenOrderLinesApiResponse =
  /** status 200 List a title's outstanding order lines, earliest due first */ OpenOrderLines;
export type ListOpenOrderLinesApiArg = {
  id: string;
};
export type ListSpecialOrdersApiResponse =
  /** status 200 List special orders, newest first */ SpecialOrderPage;
export type ListSpecialOrdersApiArg = {
  cursor?: string;
  limit?: number;
  q?: string;
  status?: "open" | "waiting" | "ready" | "collected" | "cancelled";
};
export type CreateSpecialOrderApiResponse =
  /** status 201 Order a title for a customer */ SpecialOrder;
export type CreateSpecialOrderApiArg = {
  createSpecialOrderBody: CreateSpecialOrderBody;
};
export type CountSpecialOrdersApiResponse =
  /** status 200 Count the waiting and ready special orders */ SpecialOrderCount;
export type CountSpecialOrdersApiArg = void;
export type GetSpecialOrderApiResponse =
  /** status 200 Get a special order */ SpecialOrder;
export type GetSpecialOrderApiArg = {
  id: string;
};
export type ReserveSpecialOrderApiResponse =
  /** status 200 Reserve the copies from available stock */ SpecialOrder;
export type ReserveSpecialOrderApiArg = {
  id: string;
};
export type CancelSpecialOrderApiResponse =
  /** status 200 Cancel a special order and release its copies */ SpecialOrder;
export type CancelSpecialOrderApiArg = {
  id: string;
};
export type AddSalePaymentApiResponse =
  /** status 201 Add a payment to a sale, once per clientId */ Sale;
export type AddSalePaymentApiArg = {
  id: string;
  addSalePaymentBody: AddSalePaymentBody;
};
export type GetSaleApiResponse = /** status 200 Get a sale */ Sale;
export type GetSaleApiArg = {
  id: string;
};
export type AbandonSaleApiResponse =
  /** status 200 Cancel an open sale and reverse its payments; a repeat changes nothing */ Sale;
export type AbandonSaleApiArg = {
  id: string;
  abandonSaleBody: AbandonSaleBody;
};
export type VoidSaleApiResponse =
  /** status 200 Void a paid sale on its day, as a manager or with a manager's approval; a repeat changes nothing */ Sale;
export type VoidSaleApiArg = {
  id: string;
  voidSaleBody: VoidSaleBody;
};
export type RefundSaleApiResponse =
  /** status 200 Pay back a sale's refundDue, once per clientId */ Sale;
export type RefundSaleApiArg = {
  id: string;
  refundSaleBody: RefundSaleBody;
};
export type ImportOnixApiResponse =
  /** status 200 Read an ONIX 2.1 or 3 feed into reference titles */ OnixSummary;
export type ImportOnixApiArg = {
  defaultCurrency?: string;
  body: {
    file: Blob;
  };
};
export type CountReferenceTitlesApiResponse =
  /** status 200 Count the reference titles */ ReferenceCount;
export type CountReferenceTitlesApiArg = void;
export type FindReferenceTitleApiResponse =
  /** status 200 Look up an ISBN in the reference titles */ ReferenceLookup;
export type FindReferenceTitleApiArg = {
  isbn: string;
};
export type ListParkedBasketsApiResponse =
  /** status 200 List parked baskets, newest first */ ParkedBasketPage;
export type ListParkedBasketsApiArg = {
  cursor?: string;
  limit?: number;
};
export type ParkBasketApiResponse =
  /** status 201 Park a basket */ ParkedBasket;
export type ParkBasketApiArg = {
  parkBasketBody: ParkBasketBody;
};
export type ResumeBasketApiResponse =
  /** status 200 Resume a parked basket, once */ ParkedBasket;
export type ResumeBasketApiArg = {
  id: string;
};
export type ListPriceDifferencesApiResponse =
  /** status 200 List recent queued sales that were charged at other than the title's price */ PriceDifferencePage;
export type ListPriceDifferencesApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListRemovedSalesApiResponse =
  /** status 200 List the refused sales that managers have removed from devices */ RemovedSalePage;
export type ListRemovedSalesApiArg = {
  cursor?: string;
  limit?: number;
};
export type RecordRemovedSaleApiResponse =
  /** status 201 Record a refused sale before its device removes it, once per clientId */ Empty;
export type RecordRemovedSaleApiArg = {
  recordRemovedSaleBody: RecordRemovedSaleBody;
};
export type GetTakingsReportApiResponse =
  /** status 200 Get daily takings by tender, net of refunds */ TakingsReport;
export type GetTakingsReportApiArg = {
  from: string;
  to: string;
};
export type GetSalesSummaryApiResponse =
  /** status 200 Count and total the sales and returns */ SalesSummary;
export type GetSalesSummaryApiArg = {
  from: string;
  to: string;
};
export type ListTitleSalesApiResponse =
  /** status 200 List titles by copies sold */ TitleSalesPage;
export type ListTitleSalesApiArg = {
  from: string;
  to: string;
  cursor?: string;
  limit?: number;
  scope?: "all" | "books";
};
export type GetTaxReportApiResponse =
  /** status 200 Get sales and tax by rate, net of returns */ TaxReport;
export type GetTaxReportApiArg = {
  from: string;
  to: string;
};
export type GetMarginReportApiResponse =
  /** status 200 Get daily revenue without tax, and its cost */ MarginReport;
export type GetMarginReportApiArg = {
  from: string;
  to: string;
};
export type GetStockValueReportApiResponse =
  /** status 200 Get the value of the stock by location */ StockValueReport;
export type GetStockValueReportApiArg = void;
export type ListSlowStockApiResponse =
  /** status 200 List the stock that has not moved since a date */ SlowStockPage;
export type ListSlowStockApiArg = {
  cursor?: string;
  limit?: number;
  since: string;
};
export type GetShopApiResponse = /** status 200 Get the shop */ Shop;
export type GetShopApiArg = void;
export type CreateShopApiResponse =
  /** status 201 Create the first shop and become its owner */ Shop;
export type CreateShopApiArg = {
  createShopBody: CreateShopBody;
};
export type UpdateShopApiResponse =
  /** status 200 Change the shop settings */ Shop;
export type UpdateShopApiArg = {
  updateShopBody: UpdateShopBody;
};
export type ListStocktakesApiResponse =
  /** status 200 List stocktakes, newest first */ StocktakePage;
export type ListStocktakesApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateStocktakeApiResponse =
  /** status 201 Start a stocktake of a location or the whole shop */ Stocktake;
export type CreateStocktakeApiArg = {
  createStocktakeBody: CreateStocktakeBody;
};
export type GetStocktakeApiResponse =
  /** status 200 Get a stocktake */ Stocktake;
export type GetStocktakeApiArg = {
  id: string;
};
export type GetStocktakeProgressApiResponse =
  /** status 200 Get a stocktake's progress */ StocktakeProgress;
export type GetStocktakeProgressApiArg = {
  id: string;
};
export type ListCountedTitlesApiResponse =
  /** status 200 List counted titles, latest first */ CountedTitlePage;
export type ListCountedTitlesApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type AddStocktakeCountsApiResponse =
  /** status 200 Add counts to a stocktake */ CountTotals;
export type AddStocktakeCountsApiArg = {
  id: string;
  addCountsBody: AddCountsBody;
};
export type GetStocktakeReviewApiResponse =
  /** status 200 Total a stocktake's differences */ ReviewSummary;
export type GetStocktakeReviewApiArg = {
  id: string;
};
export type ListStocktakeReviewLinesApiResponse =
  /** status 200 List one group of a stocktake's titles, largest value first */ ReviewLinePage;
export type ListStocktakeReviewLinesApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
  group: "difference" | "uncounted" | "match" | "elsewhere";
};
export type PostStocktakeApiResponse =
  /** status 200 Apply a stocktake's differences to stock */ Stocktake;
export type PostStocktakeApiArg = {
  id: string;
  postStocktakeBody: PostStocktakeBody;
};
export type CancelStocktakeApiResponse =
  /** status 200 Cancel a stocktake without changing stock */ Stocktake;
export type CancelStocktakeApiArg = {
  id: string;
};
export type ListSupplierReturnsApiResponse =
  /** status 200 List supplier returns, newest first */ SupplierReturnPage;
export type ListSupplierReturnsApiArg = {
  cursor?: string;
  limit?: number;
  q?: string;
  status?: "draft" | "shipped" | "credited" | "cancelled";
};
export type CreateSupplierReturnApiResponse =
  /** status 201 Create a draft supplier return */ SupplierReturn;
export type CreateSupplierReturnApiArg = {
  createSupplierReturnBody: CreateSupplierReturnBody;
};
export type GetSupplierReturnApiResponse =
  /** status 200 Get a supplier return with its lines */ SupplierReturn;
export type GetSupplierReturnApiArg = {
  id: string;
};
export type ReplaceSupplierReturnApiResponse =
  /** status 200 Replace a draft supplier return */ SupplierReturn;
export type ReplaceSupplierReturnApiArg = {
  id: string;
  supplierReturnDraft: SupplierReturnDraft;
};
export type ShipSupplierReturnApiResponse =
  /** status 200 Take a return's copies out of stock */ SupplierReturn;
export type ShipSupplierReturnApiArg = {
  id: string;
  shipSupplierReturnBody: ShipSupplierReturnBody;
};
export type RecordSupplierCreditApiResponse =
  /** status 200 Record the credit received so far */ SupplierReturn;
export type RecordSupplierCreditApiArg = {
  id: string;
  supplierCreditBody: SupplierCreditBody;
};
export type CancelSupplierReturnApiResponse =
  /** status 200 Cancel a draft supplier return */ SupplierReturn;
export type CancelSupplierReturnApiArg = {
  id: string;
};
export type ListSuppliersApiResponse =
  /** status 200 List suppliers by name */ SupplierPage;
export type ListSuppliersApiArg = {
  cursor?: string;
  limit?: number;
  q?: string;
  filter?: "active" | "archived" | "all";
};
export type CreateSupplierApiResponse =
  /** status 201 Create a supplier */ Supplier;
export type CreateSupplierApiArg = {
  createSupplierBody: CreateSupplierBody;
};
export type GetSupplierApiResponse = /** status 200 Get a supplier */ Supplier;
export type GetSupplierApiArg = {
  id: string;
};
export type UpdateSupplierApiResponse =
  /** status 200 Change a supplier */ Supplier;
export type UpdateSupplierApiArg = {
  id: string;
  updateSupplierBody: UpdateSupplierBody;
};
export type ListTitlesApiResponse =
  /** status 200 List or search titles */ TitlePage;
export type ListTitlesApiArg = {
  cursor?: string;
  limit?: number;
  q?: string;
  filter?: "all" | "lowStock" | "outOfStock" | "onWeb" | "flagged" | "archived";
};
export type CreateTitleApiResponse =
  /** status 201 Create a title with its opening stock */ Title;
export type CreateTitleApiArg = {
  createTitleBody: CreateTitleBody;
};
export type CountTitlesApiResponse =
  /** status 200 Count the titles under each filter */ TitleCounts;
export type CountTitlesApiArg = void;
export type GetTitleApiResponse = /** status 200 Get a title */ Title;
export type GetTitleApiArg = {
  id: string;
};
export type UpdateTitleApiResponse =
  /** status 200 Change or archive a title */ Title;
export type UpdateTitleApiArg = {
  id: string;
  updateTitleBody: UpdateTitleBody;
};
export type ListCatalogueChangesApiResponse =
  /** status 200 List the titles changed after a cursor */ CatalogueChanges;
export type ListCatalogueChangesApiArg = {
  cursor?: string;
};
export type ListPopularTitlesApiResponse =
  /** status 200 List the bestsellers of the last seven days */ PopularTitles;
export type ListPopularTitlesApiArg = void;
export type ListWebOrdersApiResponse =
  /** status 200 List web orders */ WebOrderPage;
export type ListWebOrdersApiArg = {
  cursor?: string;
  limit?: number;
  q?: string;
  filter?:
    | "all"
    | "open"
    | "new"
    | "paid"
    | "picking"
    | "ready"
    | "completed"
    | "cancelled"
    | "attention";
};
export type CountWebOrdersApiResponse =
  /** status 200 Count web orders */ WebOrderCounts;
export type CountWebOrdersApiArg = void;
export type GetWebOrderApiResponse = /** status 200 Get a web order */ WebOrder;
export type GetWebOrderApiArg = {
  id: string;
};
export type MarkWebOrderPickedApiResponse =
  /** status 200 Mark a web order picked */ WebOrder;
export type MarkWebOrderPickedApiArg = {
  id: string;
};
export type MarkWebOrderReadyApiResponse =
  /** status 200 Mark a web order ready */ WebOrder;
export type MarkWebOrderReadyApiArg = {
  id: string;
};
export type MarkWebOrderShippedApiResponse =
  /** status 200 Mark a web order shipped and record its sale */ WebOrder;
export type MarkWebOrderShippedApiArg = {
  id: string;
  shipWebOrderBody: ShipWebOrderBody;
};
export type MarkWebOrderCollectedApiResponse =
  /** status 200 Mark a paid web order collected and record its sale */ WebOrder;
export type MarkWebOrderCollectedApiArg = {
  id: string;
};
export type CancelWebOrderApiResponse =
  /** status 200 Cancel a web order and refund its payment */ WebOrder;
export type CancelWebOrderApiArg = {
  id: string;
  cancelWebOrderBody: CancelWebOrderBody;
};
export type RetryOnlineRefundApiResponse =
  /** status 200 Send a failed refund to the gateway again */ WebOrder;
export type RetryOnlineRefundApiArg = {
  id: string;
  refundId: string;
};
export type SettleOnlineRefundApiResponse =
  /** status 200 Record a refund as paid out elsewhere */ WebOrder;
export type SettleOnlineRefundApiArg = {
  id: string;
  refundId: string;
};
export type DismissPaymentWarningApiResponse =
  /** status 200 Dismiss the payment warning of a web order */ WebOrder;
export type DismissPaymentWarningApiArg = {
  id: string;
};
export type GetWebsiteSettingsApiResponse =
  /** status 200 Get the website settings */ WebsiteSettings;
export type GetWebsiteSettingsApiArg = void;
export type UpdateWebsiteSettingsApiResponse =
  /** status 200 Change the website settings */ WebsiteSettings;
export type UpdateWebsiteSettingsApiArg = {
  updateWebsiteSettingsBody: UpdateWebsiteSettingsBody;
};
export type SetTitlesOnWebApiResponse =
  /** status 200 Show or hide titles on the website, by id or by search and filter */ ChangedTitles;
export type SetTitlesOnWebApiArg = {
  setTitlesOnWebBody: SetTitlesOnWebBody;
};
export type Empty = {};
export type StartSignInBody = {
  email: string;
};
export type Staff = {
  id: string;
  shopId: string;
  email: string;
  name: string;
  role: "owner" | "manager" | "bookseller";
  active: boolean;
};
export type Shop = {
  id: string;
  slug: string;
  name: string;
  currency: string;
  taxRatePct: number;
  returnsDays: number;
  managerRefundLimit: number;
  receiptFooter: string;
  timeZone: string;
  address: string;
  phone: string;
  taxNumber: string;
  webPublished: boolean;
  webBlurb: string;
  shippingFee: number;
  createdAt: string;
};
export type SignInResult = {
  staff: Staff | null;
  shop: Shop | null;
  token: string;
};
export type VerifySignInBody = {
  email: string;
  code: string;
};
export type Identity = {
  staff: Staff | null;
  shop: Shop | null;
};
export type TerminalAssignment = {
  tillId: string | null;
};
export type AssignTerminalBody = {
  terminalId: string;
  tillId: string;
  isMove?: boolean;
};
export type TenderTotal = {
  tender: "card" | "cash" | "account" | "voucher" | "transfer";
  sales: number;
  refunds: number;
  accountPayments: number;
  accountRefunds: number;
  total: number;
};
export type CashMovement = {
  id: string;
  amount: number;
  reason: string;
  staff: {
    name: string;
  };
  at: string;
};
export type CashUp = {
  id: string;
  tillId: string;
  tillName: string;
  openingFloat: number;
  openedAt: string;
  openedBy: {
    name: string;
  };
  closedAt: string | null;
  closedBy: {
    name: string;
  } | null;
  note: string;
  tenderTotals: TenderTotal[];
  movements: CashMovement[];
  paidIn: number;
  paidOut: number;
  expectedCash: number;
  countedCash: number | null;
  variance: number | null;
  lateCash: number;
};
export type CashUpPage = {
  items: CashUp[];
  nextCursor: string | null;
};
export type OpenCashUpBody = {
  clientId: string;
  tillId: string;
  tillName: string;
  openingFloat: number;
  openedAt?: string;
};
export type CreateCashMovementBody = {
  clientId: string;
  direction: "in" | "out";
  amount: number;
  reason: string;
};
export type CloseCashUpBody = {
  countedCash: number;
  note?: string;
};
export type Title = {
  id: string;
  isbn: string | null;
  barcode: string | null;
  title: string;
  author: string;
  format: "hardback" | "paperback" | "other";
  priceMinor: number;
  taxRatePct: number | null;
  onHand: number;
  reserved: number;
  location: string;
  coverId: string | null;
  trackStock: boolean;
  openPrice: boolean;
  quickKey: boolean;
  archived: boolean;
  shopId: string;
  publisher: string;
  costMinor: number;
  reorderLevel: number | null;
  supplierId: string | null;
  description: string;
  onWeb: boolean;
  updatedAt: string;
};
export type StockMovement = {
  id: string;
  titleId: string;
  qty: number;
  reservedQty: number;
  reason:
    | "opening"
    | "sale"
    | "void"
    | "return"
    | "receive"
    | "adjust"
    | "supplierReturn"
    | "stocktake"
    | "webReserve"
    | "webRelease"
    | "specialOrderReserve"
    | "specialOrderRelease";
  refId: string | null;
  refNumber: number | null;
  note: string;
  staffId: string | null;
  staff: {
    name: string;
  } | null;
  at: string;
};
export type StockMovementPage = {
  items: StockMovement[];
  nextCursor: string | null;
};
export type AdjustStockBody = {
  clientId: string;
  qty: number;
  reason: string;
};
export type Payment = {
  id: string;
  clientId: string;
  saleId: string | null;
  returnId: string | null;
  webOrderId: string | null;
  customerId: string | null;
  refundedPaymentId: string | null;
  tender: "card" | "cash" | "account" | "voucher" | "transfer";
  isOnline: boolean;
  amount: number;
  tendered: number | null;
  status: "pending" | "succeeded" | "failed";
  processorRef: string | null;
  cardName: string | null;
  cardLastFour: string | null;
  reference: string;
  message: string;
  tillId: string | null;
  at: string;
};
export type RecordAccountPaymentBody = {
  clientId: string;
  tillId?: string;
  tender: "cash" | "card" | "transfer";
  amount: number;
  reference?: string;
};
export type ReverseAccountPaymentBody = {
  clientId: string;
  tillId?: string;
};
export type PayOutCreditBody = {
  clientId: string;
  tillId?: string;
  tender: "cash" | "transfer";
  amount: number;
  reference?: string;
};
export type Customer = {
  id: string;
  shopId: string;
  name: string;
  email: string;
  phone: string;
  address: string;
  notes: string;
  creditLimitMinor: number;
  balanceMinor: number;
  discountPct: number;
  erasedAt: string | null;
  createdAt: string;
};
export type CustomerPage = {
  items: Customer[];
  nextCursor: string | null;
};
export type CreateCustomerBody = {
  name: string;
  email?: "" | string;
  phone?: string;
  address?: string;
  notes?: string;
  creditLimitMinor?: number;
  discountPct?: number;
  clientId?: string;
  openingBalanceMinor?: number;
};
export type CustomerCounts = {
  all: number;
  owing: number;
  inCredit: number;
  overLimit: number;
  totalOwedMinor: number;
};
export type UpdateCustomerBody = {
  name?: string;
  email?: "" | string;
  phone?: string;
  address?: string;
  notes?: string;
  creditLimitMinor?: number;
  discountPct?: number;
};
export type AccountEntry = {
  id: string;
  kind: "sale" | "void" | "return" | "payment" | "payout" | "opening";
  amount: number;
  method: ("cash" | "card" | "transfer" | null) | null;
  reference: string;
  sale: {
    id: string;
    receiptNo: number | null;
  } | null;
  at: string;
};
export type AccountEntryPage = {
  items: AccountEntry[];
  nextCursor: string | null;
};
export type Statement = {
  customer: Customer;
  from: string;
  to: string;
  openingBalanceMinor: number;
  closingBalanceMinor: number;
  entries: AccountEntry[];
  ageing: {
    fromDays: number;
    toDays: number | null;
    amount: number;
  }[];
};
export type PaymentPage = {
  items: Payment[];
  nextCursor: string | null;
};
export type SettlePaymentBody = {
  processorRef?: string | null;
  cardName?: string | null;
  cardLastFour?: string | null;
  status: "succeeded" | "failed";
  message?: string;
};
export type ImportJob = {
  id: string;
  kind: "titles" | "customers";
  status: "uploaded" | "previewed" | "importing" | "failed" | "completed";
  fileName: string;
  sheetName: string;
  sourceName: string;
  headers: string[];
  samples: string[];
  mapping: {
    [key: string]: number;
  };
  updatesExisting: boolean;
  allowsMissingPrice: boolean;
  rowCount: number;
  createCount: number;
  updateCount: number;
  unchangedCount: number;
  refusedCount: number;
  noticeCount: number;
  writtenCount: number;
};
export type ImportJobPage = {
  items: ImportJob[];
  nextCursor: string | null;
};
export type PreviewImportBody = {
  mapping?: {
    [key: string]: number;
  };
  updatesExisting?: boolean;
  allowsMissingPrice?: boolean;
};
export type ImportRow = {
  rowNumber: number;
  outcome: "create" | "update" | "unchanged" | "refused";
  record: {
    title?: string;
    author?: string;
    isbn?: string;
    barcode?: string;
    priceMinor?: number;
    openPrice?: boolean;
    onHand?: number;
    name?: string;
    email?: string;
    creditLimitMinor?: number;
    balanceMinor?: number;
  };
  changes: {
    field:
      | "title"
      | "author"
      | "isbn"
      | "barcode"
      | "sku"
      | "priceMinor"
      | "costMinor"
      | "onHand"
      | "supplier"
      | "publisher"
      | "format"
      | "location"
      | "reorderLevel"
      | "taxRatePct"
      | "description"
      | "trackStock"
      | "openPrice"
      | "quickKey"
      | "onWeb"
      | "archived"
      | "name"
      | "firstName"
      | "lastName"
      | "company"
      | "email"
      | "phone"
      | "address"
      | "town"
      | "postcode"
      | "creditLimitMinor"
      | "balanceMinor"
      | "discountPct"
      | "notes";
    from: (string | number | boolean) | null;
    to: (string | number | boolean) | null;
  }[];
  problems: {
    code:
      | "MISSING_NAME"
      | "MISSING_PRICE"
      | "TOO_LONG"
      | "NOT_A_NUMBER"
      | "AMBIGUOUS_NUMBER"
      | "AMBIGUOUS_PERCENT"
      | "TOO_MANY_DECIMALS"
      | "NOT_WHOLE_NUMBER"
      | "NEGATIVE_NUMBER"
      | "NUMBER_TOO_LARGE"
      | "INVALID_PERCENT"
      | "NOT_YES_OR_NO"
      | "ROUNDED_CODE"
      | "INVALID_ISBN"
      | "INVALID_BARCODE"
      | "INVALID_EMAIL"
      | "DUPLICATE_ROW"
      | "CONFLICTING_CODES"
      | "SEVERAL_MATCHES"
      | "EXTRA_CELLS"
      | "TOTAL_ROW"
      | "CHANGED_MEANWHILE"
      | "SHORTENED"
      | "COST_ROUNDED"
      | "OTHER_CURRENCY"
      | "UNKNOWN_FORMAT"
      | "UNUSABLE_SKU"
      | "NEGATIVE_STOCK"
      | "UNTRACKED_STOCK";
    column: string;
    value: string;
    detail: string;
  }[];
};
export type ImportRowPage = {
  items: ImportRow[];
  nextCursor: string | null;
};
export type ReturnLine = {
  returnId: string;
  saleLineId: string;
  title: string;
  taxRatePct: number;
  qty: number;
  amount: number;
  tax: number;
  restock: boolean;
};
export type SaleReturn = {
  id: string;
  clientId: string;
  number: number;
  saleId: string;
  receiptNo: number | null;
  customerId: string | null;
  customerName: string | null;
  staffId: string;
  staffName: string;
  approvedBy: string | null;
  approverName: string | null;
  reason: "unwanted" | "damaged" | "wrong item" | "other";
  note: string;
  refundMethod: "original" | "card" | "cash" | "account";
  refundStatus: "refunded" | "pending" | "due";
  amountDue: number;
  total: number;
  tax: number;
  createdAt: string;
  lines: ReturnLine[];
  payments: Payment[];
};
export type SaleReturnPage = {
  items: SaleReturn[];
  nextCursor: string | null;
};
export type PinCredentials = {
  staffId: string;
  pin: string;
};
export type CreateReturnBody = {
  clientId: string;
  refundMethod: "original" | "card" | "cash" | "account";
  isReaderUnavailable?: boolean;
  customerId?: string;
  tillId?: string;
  saleId: string;
  reason: "unwanted" | "damaged" | "wrong item" | "other";
  note?: string;
  lines: {
    saleLineId: string;
    qty: number;
    restock?: boolean;
  }[];
  approval?: PinCredentials;
};
export type RefundReturnBody = {
  clientId: string;
  refundMethod: "original" | "card" | "cash" | "account";
  isReaderUnavailable?: boolean;
  customerId?: string;
  tillId?: string;
};
export type StaffListItem = {
  id: string;
  shopId: string;
  email: string;
  name: string;
  role: "owner" | "manager" | "bookseller";
  active: boolean;
  hasPin: boolean;
};
export type StaffPage = {
  items: StaffListItem[];
  nextCursor: string | null;
};
export type CreateStaffBody = {
  email: string;
  name: string;
  role: "owner" | "manager" | "bookseller";
};
export type UpdateStaffBody = {
  name?: string;
  role?: "owner" | "manager" | "bookseller";
  active?: boolean;
};
export type SetPinBody = {
  pin: string;
};
export type SaleSummary = {
  id: string;
  clientId: string;
  receiptNo: number | null;
  status: "open" | "parked" | "paid" | "voided";
  total: number;
  refundDue: number;
  createdAt: string;
  customerName: string | null;
  firstTitle: string;
  lineCount: number;
  itemCount: number;
  returnedCount: number;
  tenders: ("card" | "cash" | "account" | "voucher" | "transfer")[];
};
export type SaleSummaryPage = {
  items: SaleSummary[];
  nextCursor: string | null;
};
export type SaleLine = {
  id: string;
  saleId: string;
  titleId: string | null;
  title: string;
  qty: number;
  unitPrice: number;
  listPrice: number;
  discountPct: number;
  taxRatePct: number;
  lineTotal: number;
  returnedQty: number;
};
export type Sale = {
  id: string;
  shopId: string;
  clientId: string;
  receiptNo: number | null;
  staffId: string;
  staffName: string;
  customerId: string | null;
  customerName: string | null;
  orderReference: string;
  webOrderId: string | null;
  status: "open" | "parked" | "paid" | "voided";
  subtotal: number;
  tax: number;
  total: number;
  refundDue: number;
  voidedAt: string | null;
  voidReason: string;
  createdAt: string;
  syncedAt: string;
  lines: SaleLine[];
  payments: Payment[];
};
export type CreateSaleBody = {
  customerId?: string | null;
  orderReference?: string;
  createdAt?: string;
  staffId?: string;
  tillId?: string;
  clientId: string;
  lines: {
    titleId: string;
    qty: number;
    unitPrice: number;
    discountPct?: number;
    taxRatePct?: number;
  }[];
  payments: {
    processorRef?: string | null;
    cardName?: string | null;
    cardLastFour?: string | null;
    clientId?: string;
    tender: "card" | "cash" | "account" | "voucher";
    amount: number;
    tendered?: number;
    isPending?: boolean;
    reference?: string;
  }[];
  reservation?: {
    kind: "webOrder" | "specialOrder";
    id: string;
  } | null;
};
export type RefundSource = {
  paymentId: string;
  tender: "card" | "cash" | "account" | "voucher" | "transfer";
  refundableAmount: number;
  isOnline: boolean;
};
export type SaleDetails = {
  sale: Sale;
  customerEmail: string;
  saleAgeDays: number;
  refundSources: RefundSource[];
  returns: SaleReturn[];
};
export type EmailReceiptBody = {
  saleClientId: string;
  email: string;
  isGift?: boolean;
};
export type Supplier = {
  id: string;
  shopId: string;
  name: string;
  email: string;
  accountRef: string;
  leadDays: number;
  discountPct: number;
  archived: boolean;
};
export type PurchaseOrderSummary = {
  id: string;
  number: number;
  status: "draft" | "sent" | "partReceived" | "received" | "cancelled";
  supplierId: string;
  supplier: Supplier;
  note: string;
  qtyOrdered: number;
  qtyReceived: number;
  qtyOutstanding: number;
  total: number;
  createdAt: string;
  sentAt: string | null;
  dueDate: string | null;
};
export type PurchaseOrderPage = {
  items: PurchaseOrderSummary[];
  nextCursor: string | null;
};
export type LineTitle = {
  id: string;
  isbn: string | null;
  barcode: string | null;
  title: string;
  author: string;
  coverId: string | null;
  location: string;
  priceMinor: number;
  costMinor: number;
  supplierId: string | null;
  onHand: number;
  reserved: number;
};
export type PurchaseOrderLine = {
  poId: string;
  titleId: string;
  title: LineTitle;
  qtyOrdered: number;
  qtyReceived: number;
  unitCost: number;
};
export type PurchaseOrder = {
  id: string;
  number: number;
  status: "draft" | "sent" | "partReceived" | "received" | "cancelled";
  supplierId: string;
  supplier: Supplier;
  note: string;
  qtyOrdered: number;
  qtyReceived: number;
  qtyOutstanding: number;
  total: number;
  createdAt: string;
  sentAt: string | null;
  dueDate: string | null;
  lines: PurchaseOrderLine[];
  deliveries: {
    id: string;
    reference: string;
    qty: number;
    staff: {
      name: string;
    };
    at: string;
  }[];
};
export type CreatePurchaseOrderBody = {
  clientId: string;
  supplierId: string;
  note?: string;
  lines: {
    titleId: string;
    qtyOrdered: number;
    unitCost?: number;
  }[];
};
export type UpdatePurchaseOrderBody = {
  supplierId?: string;
  note?: string;
  lines?: {
    titleId: string;
    qtyOrdered: number;
    unitCost?: number;
  }[];
  removedTitleIds?: string[];
};
export type SpecialOrder = {
  id: string;
  titleId: string;
  title: LineTitle;
  qty: number;
  reservedQty: number;
  status: "waiting" | "ready" | "collected" | "cancelled";
  source: "shop" | "website";
  customerId: string | null;
  name: string;
  email: string;
  phone: string;
  note: string;
  createdAt: string;
  readyAt: string | null;
  closedAt: string | null;
};
export type DeliveryResult = {
  qty: number;
  purchaseOrder: PurchaseOrderSummary;
  allocations: {
    qty: number;
    specialOrder: SpecialOrder;
  }[];
};
export type ReceiveOrderBody = {
  clientId: string;
  reference?: string;
  lines: {
    titleId: string;
    qty: number;
    unitCost?: number;
  }[];
  updatesCosts?: boolean;
  isExcessConfirmed?: boolean;
};
export type ReceiveWithoutOrderBody = {
  clientId: string;
  reference?: string;
  lines: {
    titleId: string;
    qty: number;
    unitCost?: number;
  }[];
  updatesCosts?: boolean;
  supplierId: string;
};
export type TitleDemand = {
  id: string;
  isbn: string | null;
  barcode: string | null;
  title: string;
  author: string;
  coverId: string | null;
  location: string;
  priceMinor: number;
  costMinor: number;
  supplierId: string | null;
  onHand: number;
  reserved: number;
  reorderLevel: number | null;
  onOrderQty: number;
  draftQty: number;
  specialOrderQty: number;
  recentlySoldQty: number;
  suggestedQty: number;
};
export type TitleDemandList = {
  items: TitleDemand[];
  remainingCount: number;
};
export type LookUpTitlesBody = {
  titleIds: string[];
  excludedOrderId?: string;
};
export type OpenOrderLine = {
  purchaseOrderId: string;
  number: number;
  status: "draft" | "sent" | "partReceived" | "received" | "cancelled";
  supplierName: string;
  dueDate: string | null;
  qtyOutstanding: number;
};
export type OpenOrderLines = {
  items: OpenOrderLine[];
};
export type SpecialOrderPage = {
  items: SpecialOrder[];
  nextCursor: string | null;
};
export type CreateSpecialOrderBody = {
  clientId: string;
  titleId: string;
  qty: number;
  customerId?: string;
  name: string;
  email?: "" | string;
  phone?: string;
  note?: string;
};
export type SpecialOrderCount = {
  openCount: number;
};
export type AddSalePaymentBody = {
  customerId?: string | null;
  orderReference?: string;
  createdAt?: string;
  staffId?: string;
  tillId?: string;
  processorRef?: string | null;
  cardName?: string | null;
  cardLastFour?: string | null;
  clientId: string;
  tender: "card" | "cash" | "account" | "voucher";
  amount: number;
  tendered?: number;
  isPending?: boolean;
  reference?: string;
};
export type AbandonSaleBody = {
  tillId?: string;
};
export type VoidSaleBody = {
  tillId?: string;
  reason?: string;
  approval?: PinCredentials;
};
export type RefundSaleBody = {
  tillId?: string;
  clientId: string;
  cardRefundTender?: "card" | "cash" | "account";
};
export type OnixSummary = {
  savedCount: number;
  deletedCount: number;
  digitalCount: number;
  incompleteCount: number;
  unpricedCount: number;
  unknownCurrencyCount: number;
};
export type ReferenceCount = {
  count: number;
};
export type ReferenceTitle = {
  isbn: string;
  title: string;
  author: string;
  publisher: string;
  format: "hardback" | "paperback" | "other";
  description: string;
  priceMinor: number | null;
  priceExcludesTax: boolean;
  taxRatePct: number | null;
};
export type ReferenceLookup = {
  referenceTitle: ReferenceTitle | null;
};
export type ParkedBasket = {
  id: string;
  shopId: string;
  label: string;
  lines: {
    id: string;
    titleId: string;
    title: string;
    qty: number;
    unitPrice: number;
    discountPct: number;
    taxRatePct: number | null;
    reservedQty?: number;
  }[];
  reservation: {
    kind: "webOrder" | "specialOrder";
    id: string;
  } | null;
  customer: {
    id: string;
    name: string;
    discountPct: number;
  } | null;
  parkedAt: string;
};
export type ParkedBasketPage = {
  items: ParkedBasket[];
  nextCursor: string | null;
};
export type ParkBasketBody = {
  clientId: string;
  label: string;
  lines: {
    id: string;
    titleId: string;
    title: string;
    qty: number;
    unitPrice: number;
    discountPct: number;
    taxRatePct: number | null;
    reservedQty?: number;
  }[];
  reservation?: {
    kind: "webOrder" | "specialOrder";
    id: string;
  } | null;
  customerId?: string | null;
  parkedAt?: string;
};
export type PriceDifference = {
  id: string;
  receiptNo: number | null;
  createdAt: string;
  lines: {
    id: string;
    title: string;
    qty: number;
    unitPrice: number;
    listPrice: number;
  }[];
};
export type PriceDifferencePage = {
  items: PriceDifference[];
  nextCursor: string | null;
};
export type RemovedSale = {
  id: string;
  clientId: string;
  lines: {
    title: string;
    qty: number;
  }[];
  amount: number;
  soldAt: string;
  reason: string;
  removedBy: {
    name: string;
  };
  removedAt: string;
};
export type RemovedSalePage = {
  items: RemovedSale[];
  nextCursor: string | null;
};
export type RecordRemovedSaleBody = {
  clientId: string;
  queueEntryJson: string;
  lines: {
    title: string;
    qty: number;
  }[];
  amount: number;
  soldAt: string;
  reason: string;
};
export type TakingsRow = {
  date: string;
  tender: "card" | "cash" | "account" | "voucher" | "transfer";
  amount: number;
};
export type TakingsReport = {
  items: TakingsRow[];
  accountPayments: TakingsRow[];
};
export type SalesSummary = {
  saleCount: number;
  salesTotal: number;
  returnCount: number;
  returnsTotal: number;
};
export type TitleSalesRow = {
  id: string;
  isbn: string | null;
  title: string;
  author: string;
  coverId: string | null;
  qty: number;
  revenue: number;
};
export type TitleSalesPage = {
  items: TitleSalesRow[];
  nextCursor: string | null;
};
export type TaxRow = {
  taxRatePct: number;
  gross: number;
  tax: number;
};
export type TaxReport = {
  items: TaxRow[];
};
export type MarginRow = {
  date: string;
  netRevenue: number;
  cost: number;
  uncostedCopyCount: number;
};
export type MarginReport = {
  items: MarginRow[];
};
export type StockValueRow = {
  location: string;
  titleCount: number;
  copyCount: number;
  costValue: number;
  retailValue: number;
};
export type StockValueReport = {
  items: StockValueRow[];
};
export type SlowStockRow = {
  id: string;
  isbn: string | null;
  title: string;
  author: string;
  coverId: string | null;
  location: string;
  availableQty: number;
  costValue: number;
  lastSoldAt: string | null;
};
export type SlowStockPage = {
  items: SlowStockRow[];
  nextCursor: string | null;
};
export type CreateShopBody = {
  name: string;
  currency: string;
  taxRatePct: number;
  returnsDays?: number;
  managerRefundLimit?: number;
  receiptFooter?: string;
  timeZone?: string;
  address?: string;
  phone?: string;
  taxNumber?: string;
  ownerName?: string;
};
export type UpdateShopBody = {
  name?: string;
  currency?: string;
  taxRatePct?: number;
  returnsDays?: number;
  managerRefundLimit?: number;
  receiptFooter?: string;
  timeZone?: string;
  address?: string;
  phone?: string;
  taxNumber?: string;
};
export type Stocktake = {
  id: string;
  location: string;
  status: "counting" | "posted" | "cancelled";
  createdAt: string;
  closedAt: string | null;
};
export type StocktakePage = {
  items: Stocktake[];
  nextCursor: string | null;
};
export type CreateStocktakeBody = {
  clientId: string;
  location?: string;
};
export type StocktakeProgress = {
  countedTitleCount: number;
  countedCopyCount: number;
  uncountedTitleCount: number;
};
export type CountedTitle = {
  id: string;
  title: string;
  author: string;
  location: string;
  coverId: string | null;
  countedQty: number;
};
export type CountedTitlePage = {
  items: CountedTitle[];
  nextCursor: string | null;
};
export type CountTotals = {
  totals: {
    titleId: string;
    countedQty: number;
  }[];
};
export type AddCountsBody = {
  counts: {
    clientId: string;
    titleId: string;
    qty: number;
    isRecount?: boolean;
    /** The time since the count, which is right even if the device's clock is not */
    ageMs?: number;
  }[];
};
export type ReviewSummary = {
  titleCounts: {
    difference: number;
    uncounted: number;
    match: number;
    elsewhere: number;
  };
  missingValue: number;
  surplusValue: number;
  uncountedValue: number;
};
export type ReviewLine = {
  id: string;
  title: string;
  author: string;
  location: string;
  coverId: string | null;
  countedQty: number | null;
  expectedQty: number | null;
  differenceQty: number;
  /** At cost. An uncounted title is valued as if none was found */
  differenceValue: number;
};
export type ReviewLinePage = {
  items: ReviewLine[];
  nextCursor: string | null;
};
export type PostStocktakeBody = {
  zeroesUncounted?: boolean;
};
export type SupplierReturnSummary = {
  id: string;
  number: number;
  status: "draft" | "shipped" | "credited" | "cancelled";
  supplierId: string;
  supplier: Supplier;
  authorisationRef: string;
  qty: number;
  expectedCredit: number;
  receivedCredit: number;
  creditRef: string;
  createdAt: string;
  shippedAt: string | null;
};
export type SupplierReturnPage = {
  items: SupplierReturnSummary[];
  nextCursor: string | null;
};
export type SupplierReturn = {
  id: string;
  number: number;
  status: "draft" | "shipped" | "credited" | "cancelled";
  supplierId: string;
  supplier: Supplier;
  authorisationRef: string;
  qty: number;
  expectedCredit: number;
  receivedCredit: number;
  creditRef: string;
  createdAt: string;
  shippedAt: string | null;
  lines: {
    titleId: string;
    title: LineTitle;
    qty: number;
    unitCost: number;
  }[];
};
export type CreateSupplierReturnBody = {
  supplierId: string;
  authorisationRef?: string;
  lines: {
    titleId: string;
    qty: number;
    unitCost?: number;
  }[];
  clientId: string;
};
export type SupplierReturnDraft = {
  supplierId: string;
  authorisationRef?: string;
  lines: {
    titleId: string;
    qty: number;
    unitCost?: number;
  }[];
};
export type ShipSupplierReturnBody = {
  authorisationRef?: string;
};
export type SupplierCreditBody = {
  receivedCredit: number;
  creditRef?: string;
  isFinal?: boolean;
};
export type SupplierPage = {
  items: Supplier[];
  nextCursor: string | null;
};
export type CreateSupplierBody = {
  name: string;
  email?: "" | string;
  accountRef?: string;
  leadDays?: number;
  discountPct?: number;
  clientId?: string;
};
export type UpdateSupplierBody = {
  name?: string;
  email?: "" | string;
  accountRef?: string;
  leadDays?: number;
  discountPct?: number;
  archived?: boolean;
};
export type TitlePage = {
  items: Title[];
  nextCursor: string | null;
};
export type CreateTitleBody = {
  isbn?: string | null;
  barcode?: string | null;
  title: string;
  author?: string;
  publisher?: string;
  format?: "hardback" | "paperback" | "other";
  priceMinor: number;
  costMinor?: number;
  taxRatePct?: number | null;
  reorderLevel?: number | null;
  supplierId?: string | null;
  location?: string;
  description?: string;
  onWeb?: boolean;
  trackStock?: boolean;
  openPrice?: boolean;
  quickKey?: boolean;
  onHand?: number;
  clientId?: string;
};
export type TitleCounts = {
  all: number;
  lowStock: number;
  outOfStock: number;
  onWeb: number;
  flagged: number;
  archived: number;
};
export type UpdateTitleBody = {
  isbn?: string | null;
  barcode?: string | null;
  title?: string;
  author?: string;
  publisher?: string;
  format?: "hardback" | "paperback" | "other";
  priceMinor?: number;
  costMinor?: number;
  taxRatePct?: number | null;
  reorderLevel?: number | null;
  supplierId?: string | null;
  location?: string;
  description?: string;
  onWeb?: boolean;
  trackStock?: boolean;
  openPrice?: boolean;
  quickKey?: boolean;
  archived?: boolean;
};
export type CatalogueTitle = {
  id: string;
  isbn: string | null;
  barcode: string | null;
  title: string;
  author: string;
  format: "hardback" | "paperback" | "other";
  priceMinor: number;
  taxRatePct: number | null;
  onHand: number;
  reserved: number;
  location: string;
  coverId: string | null;
  trackStock: boolean;
  openPrice: boolean;
  quickKey: boolean;
  archived: boolean;
  sortTitle: string;
  searchText: string;
};
export type CatalogueChanges = {
  items: CatalogueTitle[];
  cursor: string;
  remainingCount: number;
};
export type PopularTitles = {
  titleIds: string[];
};
export type WebOrderSummary = {
  id: string;
  shopId: string;
  number: number;
  shopperName: string;
  shopperEmail: string;
  fulfilment: "collect" | "ship";
  paymentMethod: "online" | "till";
  status:
    | "new"
    | "paid"
    | "picking"
    | "ready"
    | "shipped"
    | "collected"
    | "cancelled";
  cancelReason:
    | ("shop" | "shopper" | "expired" | "outOfStock" | "notCollected" | null)
    | null;
  total: number;
  itemCount: number;
  needsAttention: boolean;
  collectBy: string | null;
  createdAt: string;
  updatedAt: string;
  titles: string[];
};
export type WebOrderPage = {
  items: WebOrderSummary[];
  nextCursor: string | null;
};
export type WebOrderCounts = {
  all: number;
  open: number;
  new: number;
  paid: number;
  picking: number;
  ready: number;
  completed: number;
  cancelled: number;
  attention: number;
};
export type WebOrderLine = {
  webOrderId: string;
  titleId: string;
  title: string;
  author: string;
  isbn: string | null;
  coverId: string | null;
  location: string;
  trackStock: boolean;
  onHand: number;
  reserved: number;
  qty: number;
  unitPrice: number;
  taxRatePct: number;
};
export type OnlineRefund = {
  id: string;
  amount: number;
  status: "pending" | "succeeded" | "failed" | "review";
  errorMessage: string | null;
  createdAt: string;
};
export type WebOrder = {
  id: string;
  shopId: string;
  number: number;
  shopperName: string;
  shopperEmail: string;
  fulfilment: "collect" | "ship";
  paymentMethod: "online" | "till";
  status:
    | "new"
    | "paid"
    | "picking"
    | "ready"
    | "shipped"
    | "collected"
    | "cancelled";
  cancelReason:
    | ("shop" | "shopper" | "expired" | "outOfStock" | "notCollected" | null)
    | null;
  total: number;
  itemCount: number;
  needsAttention: boolean;
  collectBy: string | null;
  createdAt: string;
  updatedAt: string;
  shopperPhone: string;
  note: string;
  address: string | null;
  shippingFee: number;
  paymentRef: string | null;
  paymentWarning: string | null;
  tracking: string | null;
  cancelNote: string;
  saleId: string | null;
  lines: WebOrderLine[];
  refunds: OnlineRefund[];
};
export type ShipWebOrderBody = {
  tracking?: string;
};
export type CancelWebOrderBody = {
  note?: string;
};
export type WebsiteSettings = {
  webPublished: boolean;
  headline: string;
  webBlurb: string;
  contactEmail: string;
  openingHours: {
    weekday: number;
    opens: string;
    closes: string;
  }[];
  collectionEnabled: boolean;
  deliveryEnabled: boolean;
  shippingFee: number;
  collectionDays: number;
  terms: string;
  privacy: string;
  publicUrl: string;
  onlinePaymentAvailable: boolean;
};
export type UpdateWebsiteSettingsBody = {
  webPublished?: boolean;
  headline?: string;
  webBlurb?: string;
  contactEmail?: "" | string;
  openingHours?: {
    weekday: number;
    opens: string;
    closes: string;
  }[];
  collectionEnabled?: boolean;
  deliveryEnabled?: boolean;
  shippingFee?: number;
  collectionDays?: number;
  terms?: string;
  privacy?: string;
};
export type ChangedTitles = {
  changedCount: number;
};
export type SetTitlesOnWebBody = {
  onWeb: boolean;
  titleIds?: string[];
  matching?: {
    q?: string;
    filter?:
      "all" | "lowStock" | "outOfStock" | "onWeb" | "flagged" | "archived";
  };
};
export const {
  useStartSignInMutation,
  useVerifySignInMutation,
  useGetSessionQuery,
  useLazyGetSessionQuery,
  useDeleteSessionMutation,
  useGetTerminalAssignmentQuery,
  useLazyGetTerminalAssignmentQuery,
  useAssignTerminalMutation,
  useReleaseTerminalMutation,
  useListCashUpsQuery,
  useLazyListCashUpsQuery,
  useOpenCashUpMutation,
  useGetCashUpQuery,
  useLazyGetCashUpQuery,
  useCreateCashMovementMutation,
  useCloseCashUpMutation,
  useUploadCoverMutation,
  useDeleteCoverMutation,
  useListMovementsQuery,
  useLazyListMovementsQuery,
  useAdjustStockMutation,
  useRecordAccountPaymentMutation,
  useReverseAccountPaymentMutation,
  usePayOutCreditMutation,
  useListCustomersQuery,
  useLazyListCustomersQuery,
  useCreateCustomerMutation,
  useCountCustomersQuery,
  useLazyCountCustomersQuery,
  useGetCustomerQuery,
  useLazyGetCustomerQuery,
  useUpdateCustomerMutation,
  useEraseCustomerMutation,
  useListAccountEntriesQuery,
  useLazyListAccountEntriesQuery,
  useGetStatementQuery,
  useLazyGetStatementQuery,
  useListStalePaymentsQuery,
  useLazyListStalePaymentsQuery,
  useSettlePaymentMutation,
  useExportTitlesQuery,
  useLazyExportTitlesQuery,
  useExportCustomersQuery,
  useLazyExportCustomersQuery,
  useExportSalesQuery,
  useLazyExportSalesQuery,
  useExportMovementsQuery,
  useLazyExportMovementsQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useListImportsQuery,
  useLazyListImportsQuery,
  useCreateImportMutation,
  usePreviewImportMutation,
  useListImportRowsQuery,
  useLazyListImportRowsQuery,
  useExportRefusedRowsQuery,
  useLazyExportRefusedRowsQuery,
  useStartImportMutation,
  useDeleteImportMutation,
  useListReturnsQuery,
  useLazyListReturnsQuery,
  useCreateReturnMutation,
  useGetReturnQuery,
  useLazyGetReturnQuery,
  useRefundReturnMutation,
  useListStaffQuery,
  useLazyListStaffQuery,
  useCreateStaffMutation,
  useUpdateStaffMutation,
  useSetStaffPinMutation,
  useSwitchStaffMutation,
  useListSalesQuery,
  useLazyListSalesQuery,
  useCreateSaleMutation,
  useGetSaleDetailsQuery,
  useLazyGetSaleDetailsQuery,
  useEmailReceiptMutation,
  useListPurchaseOrdersQuery,
  useLazyListPurchaseOrdersQuery,
  useCreatePurchaseOrderMutation,
  useGetPurchaseOrderQuery,
  useLazyGetPurchaseOrderQuery,
  useUpdatePurchaseOrderMutation,
  useSendPurchaseOrderMutation,
  useClosePurchaseOrderMutation,
  useCancelPurchaseOrderMutation,
  useReceivePurchaseOrderMutation,
  useReceiveWithoutOrderMutation,
  useListOrderSuggestionsQuery,
  useLazyListOrderSuggestionsQuery,
  useLookUpTitleDemandMutation,
  useListOpenOrderLinesQuery,
  useLazyListOpenOrderLinesQuery,
  useListSpecialOrdersQuery,
  useLazyListSpecialOrdersQuery,
  useCreateSpecialOrderMutation,
  useCountSpecialOrdersQuery,
  useLazyCountSpecialOrdersQuery,
  useGetSpecialOrderQuery,
  useLazyGetSpecialOrderQuery,
  useReserveSpecialOrderMutation,
  useCancelSpecialOrderMutation,
  useAddSalePaymentMutation,
  useGetSaleQuery,
  useLazyGetSaleQuery,
  useAbandonSaleMutation,
  useVoidSaleMutation,
  useRefundSaleMutation,
  useImportOnixMutation,
  useCountReferenceTitlesQuery,
  useLazyCountReferenceTitlesQuery,
  useFindReferenceTitleQuery,
  useLazyFindReferenceTitleQuery,
  useListParkedBasketsQuery,
  useLazyListParkedBasketsQuery,
  useParkBasketMutation,
  useResumeBasketMutation,
  useListPriceDifferencesQuery,
  useLazyListPriceDifferencesQuery,
  useListRemovedSalesQuery,
  useLazyListRemovedSalesQuery,
  useRecordRemovedSaleMutation,
  useGetTakingsReportQuery,
  useLazyGetTakingsReportQuery,
  useGetSalesSummaryQuery,
  useLazyGetSalesSummaryQuery,
  useListTitleSalesQuery,
  useLazyListTitleSalesQuery,
  useGetTaxReportQuery,
  useLazyGetTaxReportQuery,
  useGetMarginReportQuery,
  useLazyGetMarginReportQuery,
  useGetStockValueReportQuery,
  useLazyGetStockValueReportQuery,
  useListSlowStockQuery,
  useLazyListSlowStockQuery,
  useGetShopQuery,
  useLazyGetShopQuery,
  useCreateShopMutation,
  useUpdateShopMutation,
  useListStocktakesQuery,
  useLazyListStocktakesQuery,
  useCreateStocktakeMutation,
  useGetStocktakeQuery,
  useLazyGetStocktakeQuery,
  useGetStocktakeProgressQuery,
  useLazyGetStocktakeProgressQuery,
  useListCountedTitlesQuery,
  useLazyListCountedTitlesQuery,
  useAddStocktakeCountsMutation,
  useGetStocktakeReviewQuery,
  useLazyGetStocktakeReviewQuery,
  useListStocktakeReviewLinesQuery,
  useLazyListStocktakeReviewLinesQuery,
  usePostStocktakeMutation,
  useCancelStocktakeMutation,
  useListSupplierReturnsQuery,
  useLazyListSupplierReturnsQuery,
  useCreateSupplierReturnMutation,
  useGetSupplierReturnQuery,
  useLazyGetSupplierReturnQuery,
  useReplaceSupplierReturnMutation,
  useShipSupplierReturnMutation,
  useRecordSupplierCreditMutation,
  useCancelSupplierReturnMutation,
  useListSuppliersQuery,
  useLazyListSuppliersQuery,
  useCreateSupplierMutation,
  useGetSupplierQuery,
  useLazyGetSupplierQuery,
  useUpdateSupplierMutation,
  useListTitlesQuery,
  useLazyListTitlesQuery,
  useCreateTitleMutation,
  useCountTitlesQuery,
  useLazyCountTitlesQuery,
  useGetTitleQuery,
  useLazyGetTitleQuery,
  useUpdateTitleMutation,
  useListCatalogueChangesQuery,
  useLazyListCatalogueChangesQuery,
  useListPopularTitlesQuery,
  useLazyListPopularTitlesQuery,
  useListWebOrdersQuery,
  useLazyListWebOrdersQuery,
  useCountWebOrdersQuery,
  useLazyCountWebOrdersQuery,
  useGetWebOrderQuery,
  useLazyGetWebOrderQuery,
  useMarkWebOrderPickedMutation,
  useMarkWebOrderReadyMutation,
  useMarkWebOrderShippedMutation,
  useMarkWebOrderCollectedMutation,
  useCancelWebOrderMutation,
  useRetryOnlineRefundMutation,
  useSettleOnlineRefundMutation,
  useDismissPaymentWarningMutation,
  useGetWebsiteSettingsQuery,
  useLazyGetWebsiteSettingsQuery,
  useUpdateWebsiteSettingsMutation,
  useSetTitlesOnWebMutation,
} = injectedRtkApi;
