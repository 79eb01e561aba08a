// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Answer 200 when the database does.
         */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Register User
         * @description Create an account, open its first session and mail a verification link.
         */
        post: operations["register_user"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign In With Password
         * @description Answer 401 to wrong credentials, and 403 until the email address is verified.
         */
        post: operations["sign_in_with_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/third-party": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign In With Provider
         * @description Exchange the provider's ID token for a session, creating the account if it is new.
         */
        post: operations["sign_in_with_provider"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verification-emails": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Verification Email
         * @description Answer 202 whether or not the address has an account.
         */
        post: operations["request_verification_email"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset-emails": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request Password Reset Email
         * @description Answer 202 whether or not the address has an account.
         */
        post: operations["request_password_reset_email"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Account */
        get: operations["get_account"];
        put?: never;
        post?: never;
        /**
         * Delete Account
         * @description Revoke all sessions and erase the credentials. The daily sweep removes the other rows.
         */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        /** Update Account */
        patch: operations["update_account"];
        trace?: never;
    };
    "/account/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export Account */
        get: operations["export_account"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify-email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show Verification Page */
        get: operations["show_verification_page"];
        put?: never;
        /** Submit Verification Page */
        post: operations["submit_verification_page"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show Password Reset Page */
        get: operations["show_password_reset_page"];
        put?: never;
        /** Submit Password Reset Page */
        post: operations["submit_password_reset_page"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Show Deletion Page
         * @description Ask for the email address, or with a mailed `code` for the final confirmation.
         */
        get: operations["show_deletion_page"];
        put?: never;
        /**
         * Submit Deletion Page
         * @description Mail a deletion link to `email`, or delete the account that `code` belongs to.
         */
        post: operations["submit_deletion_page"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Profile */
        get: operations["get_profile"];
        /**
         * Save Profile
         * @description Return the stored profile, which is the edit unless a newer one was stored before.
         */
        put: operations["save_profile"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/area": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Area */
        get: operations["get_area"];
        /**
         * Save Area
         * @description Return the stored area, which is the edit unless a newer one was stored before.
         */
        put: operations["save_area"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Cities
         * @description Search by name or postcode, ignoring accents, case and hyphens. Without `q`, list all.
         */
        get: operations["list_cities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stack": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Stack
         * @description Return the next 30 active, undecided properties, best score first.
         */
        get: operations["get_stack"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stack/count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count Stack */
        get: operations["count_stack"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stack/pins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Stack Pins
         * @description Return the whole stack as compact rows for the map, best score first.
         */
        get: operations["list_stack_pins"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/properties": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Properties
         * @description Return the properties in any order, gone ones included. Unknown ids are left out.
         */
        get: operations["list_properties"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/properties/{propertyId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Property */
        get: operations["get_property"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/market": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Market Stat */
        get: operations["get_market_stat"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/properties/{propertyId}/comparable-sales": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Comparable Sales
         * @description Return up to ten recent sales of the same type and a similar surface, nearest first.
         *
         *     For a property whose position is approximate, they are its municipality's latest.
         */
        get: operations["list_comparable_sales"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/decisions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Decisions
         * @description Return the decisions changed after `cursor`, cleared ones included; without it, all.
         */
        get: operations["list_decisions"];
        put?: never;
        /**
         * Save Decisions
         * @description Store a batch. The newest `decidedAt` wins, so a repeated batch changes nothing.
         */
        post: operations["save_decisions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/scenarios": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Scenarios
         * @description Return all of the user's scenarios, cleared ones included.
         */
        get: operations["list_scenarios"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/scenarios/{propertyId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Save Scenario
         * @description Return the stored scenario, which is the edit unless a newer one was stored before.
         */
        put: operations["save_scenario"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Notes
         * @description Return all of the user's notes, cleared ones included.
         */
        get: operations["list_notes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes/{propertyId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Save Note
         * @description Return the stored note, which is the edit unless a newer one was stored before.
         */
        put: operations["save_note"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feeds/{platform}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Upload Feed
         * @description Import a platform's complete inventory from a Poliris CSV or ZIP file.
         */
        post: operations["upload_feed"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AccountExport */
        AccountExport: {
            /**
             * Exportedat
             * Format: date-time
             */
            exportedAt: string;
            user: components["schemas"]["User"];
            /**
             * Providersubject
             * @description The user's id at the third-party provider.
             */
            providerSubject: string | null;
            /** Sessions */
            sessions: components["schemas"]["SessionSummary"][];
            profile: components["schemas"]["FinancingProfile"];
            area: components["schemas"]["SearchArea"];
            /** Decisions */
            decisions: components["schemas"]["Decision"][];
            /** Scenarios */
            scenarios: components["schemas"]["Scenario"][];
            /** Notes */
            notes: components["schemas"]["Note"][];
        };
        /**
         * AccountUpdate
         * @description An absent field keeps its value. `updatedAt` applies to the theme only.
         */
        AccountUpdate: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt?: string;
            theme?: components["schemas"]["Theme"] | null;
            /** Isonboarded */
            isOnboarded?: boolean | null;
        };
        /**
         * AuthProvider
         * @enum {string}
         */
        AuthProvider: "password" | "thirdParty";
        /** AuthSession */
        AuthSession: {
            /** Token */
            token: string;
            user: components["schemas"]["User"];
        };
        /** Body_submit_deletion_page */
        Body_submit_deletion_page: {
            /**
             * Code
             * @default
             */
            code: string;
            /**
             * Email
             * @default
             */
            email: string;
        };
        /** Body_submit_password_reset_page */
        Body_submit_password_reset_page: {
            /**
             * Code
             * @default
             */
            code: string;
            /**
             * Password
             * @default
             */
            password: string;
        };
        /** Body_submit_verification_page */
        Body_submit_verification_page: {
            /**
             * Code
             * @default
             */
            code: string;
        };
        /** City */
        City: {
            /** Code */
            code: string;
            /** Name */
            name: string;
            /** Postcodes */
            postcodes: string[];
            /** Departmentname */
            departmentName: string;
            /** Population */
            population: number;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
        };
        /** CityPage */
        CityPage: {
            /** Items */
            items: components["schemas"]["City"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * ComparableSale
         * @description A notarised sale without its day or position, which its licence forbids identifying.
         */
        ComparableSale: {
            /**
             * Month
             * @example 2025-03
             */
            month: string;
            /** Surfacem2 */
            surfaceM2: number;
            /** Rooms */
            rooms: number | null;
            /** Price */
            price: number;
            /** Pricem2 */
            priceM2: number;
            /**
             * Distancekm
             * @description To the nearest 100 m; null when either position is unknown.
             */
            distanceKm: number | null;
        };
        /** ComparableSalePage */
        ComparableSalePage: {
            /** Items */
            items: components["schemas"]["ComparableSale"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Medianpricem2
             * @description The median of `items`; null with fewer than five.
             */
            medianPriceM2: number | null;
        };
        /**
         * ConstructionPeriod
         * @enum {string}
         */
        ConstructionPeriod: "pre1949" | "1949_1974" | "1975_2000" | "post2000" | "unknown";
        /** Decision */
        Decision: {
            /**
             * Propertyid
             * Format: uuid
             */
            propertyId: string;
            value: components["schemas"]["DecisionValue"];
            /**
             * Decidedat
             * Format: date-time
             */
            decidedAt: string;
            /** Priceatdecision */
            priceAtDecision: number | null;
        };
        /** DecisionBatch */
        DecisionBatch: {
            /** Decisions */
            decisions: components["schemas"]["DecisionUpdate"][];
        };
        /** DecisionBatchResult */
        DecisionBatchResult: {
            /** Unknownpropertyids */
            unknownPropertyIds: string[];
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** DecisionPage */
        DecisionPage: {
            /** Items */
            items: components["schemas"]["Decision"][];
            /**
             * Nextcursor
             * @description Always set: keep it to fetch later changes.
             */
            nextCursor: string;
            /** Hasmore */
            hasMore: boolean;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** DecisionUpdate */
        DecisionUpdate: {
            /**
             * Propertyid
             * Format: uuid
             */
            propertyId: string;
            value: components["schemas"]["DecisionValue"];
            /**
             * Decidedat
             * Format: date-time
             */
            decidedAt: string;
            /**
             * Priceatdecision
             * @description The price that the user saw.
             */
            priceAtDecision?: number | null;
        };
        /**
         * DecisionValue
         * @description `none` clears a decision. It is stored, or another device would restore the old value.
         * @enum {string}
         */
        DecisionValue: "like" | "pass" | "none";
        /**
         * EnergyClass
         * @description A class of the French energy certificate, for energy use or greenhouse gas emissions.
         * @enum {string}
         */
        EnergyClass: "A" | "B" | "C" | "D" | "E" | "F" | "G" | "unknown";
        /**
         * ErrorCode
         * @enum {string}
         */
        ErrorCode: "account_deleted" | "clock_skew" | "disclaimer_required" | "email_not_verified" | "email_taken" | "internal_error" | "invalid_credentials" | "invalid_id_token" | "invalid_request" | "not_found" | "payload_too_large" | "rate_limited" | "service_unavailable" | "unauthenticated";
        /** ErrorResponse */
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** Message */
            message: string;
            /**
             * Servertime
             * @description Present with `clock_skew` only.
             */
            serverTime?: string | null;
        };
        /**
         * EstimatedField
         * @description A property field that holds an estimate because no listing states it.
         * @enum {string}
         */
        EstimatedField: "estRentMonthly" | "monthlyCharges" | "propertyTax";
        /** FeedReport */
        FeedReport: {
            /** Readcount */
            readCount: number;
            /** Createdcount */
            createdCount: number;
            /** Updatedcount */
            updatedCount: number;
            /** Mergedcount */
            mergedCount: number;
            /** Expiredcount */
            expiredCount: number;
            /**
             * Skippedcounts
             * @description The number of rows for each reason.
             */
            skippedCounts: {
                [key: string]: number;
            };
            /**
             * Skippedexamples
             * @description The first rows for each reason.
             */
            skippedExamples: components["schemas"]["SkippedFeedRow"][];
        };
        /** FinancingProfile */
        FinancingProfile: {
            /** Downpayment */
            downPayment: number;
            /** Loanratepct */
            loanRatePct: number;
            /** Termyears */
            termYears: number;
            /** Insuranceratepct */
            insuranceRatePct: number;
            /** Notaryfeespct */
            notaryFeesPct: number;
            /** Marginaltaxratepct */
            marginalTaxRatePct: number;
            regime: components["schemas"]["TaxRegime"];
            /** Vacancymonths */
            vacancyMonths: number;
            /** Holdyears */
            holdYears: number;
            /** Pricegrowthpct */
            priceGrowthPct: number;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** FinancingProfileUpdate */
        FinancingProfileUpdate: {
            /** Downpayment */
            downPayment: number;
            /** Loanratepct */
            loanRatePct: number;
            /** Termyears */
            termYears: number;
            /** Insuranceratepct */
            insuranceRatePct: number;
            /** Notaryfeespct */
            notaryFeesPct: number;
            /** Marginaltaxratepct */
            marginalTaxRatePct: number;
            regime: components["schemas"]["TaxRegime"];
            /** Vacancymonths */
            vacancyMonths: number;
            /** Holdyears */
            holdYears: number;
            /** Pricegrowthpct */
            priceGrowthPct: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt?: string;
        };
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
        };
        /** MailRequest */
        MailRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /**
         * MarketStat
         * @description The median and the period are null when `sampleCount` is 0.
         */
        MarketStat: {
            /** Citycode */
            cityCode: string;
            type: components["schemas"]["PropertyType"];
            /** Medianpricem2 */
            medianPriceM2: number | null;
            /** Samplecount */
            sampleCount: number;
            /** Periodfrom */
            periodFrom: string | null;
            /** Periodto */
            periodTo: string | null;
        };
        /** Note */
        Note: {
            /**
             * Propertyid
             * Format: uuid
             */
            propertyId: string;
            /** Text */
            text: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** NotePage */
        NotePage: {
            /** Items */
            items: components["schemas"]["Note"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** NoteUpdate */
        NoteUpdate: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt?: string;
            /**
             * Text
             * @description An empty text clears the note.
             */
            text: string;
        };
        /** PasswordSignIn */
        PasswordSignIn: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
        };
        /** Pin */
        Pin: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /** Price */
            price: number;
            /** Marketgappct */
            marketGapPct: number | null;
        };
        /** PinPage */
        PinPage: {
            /** Items */
            items: components["schemas"]["Pin"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /** PricePoint */
        PricePoint: {
            /** Price */
            price: number;
            /**
             * Observedat
             * Format: date-time
             */
            observedAt: string;
        };
        /**
         * Property
         * @description Holds all that the app needs to show a property and compute its figures offline.
         */
        Property: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["PropertyStatus"];
            type: components["schemas"]["PropertyType"];
            /** Price */
            price: number;
            /** Previousprice */
            previousPrice: number | null;
            /**
             * Pricehistory
             * @description Oldest first; the last element holds the current price.
             */
            priceHistory: components["schemas"]["PricePoint"][];
            /** Surfacem2 */
            surfaceM2: number | null;
            /** Rooms */
            rooms: number | null;
            /** Bedrooms */
            bedrooms: number | null;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /** Ispositionapproximate */
            isPositionApproximate: boolean;
            /** Citycode */
            cityCode: string;
            /** Cityname */
            cityName: string;
            constructionPeriod: components["schemas"]["ConstructionPeriod"];
            energyClass: components["schemas"]["EnergyClass"];
            ghgClass: components["schemas"]["EnergyClass"];
            /** Underoffer */
            underOffer: boolean;
            rentalMode: components["schemas"]["RentalMode"];
            /** Needsrenovation */
            needsRenovation: boolean;
            /** Istenanted */
            isTenanted: boolean;
            saleRestriction: components["schemas"]["SaleRestriction"] | null;
            /** Photos */
            photos: string[];
            /** Monthlycharges */
            monthlyCharges: number | null;
            /**
             * Propertytax
             * @description Per year.
             */
            propertyTax: number | null;
            /** Estrentmonthly */
            estRentMonthly: number | null;
            /** Estimatedfields */
            estimatedFields: components["schemas"]["EstimatedField"][];
            market: components["schemas"]["PropertyMarket"] | null;
            /** Sourcerefs */
            sourceRefs: components["schemas"]["SourceRef"][];
            /**
             * Firstseenat
             * Format: date-time
             */
            firstSeenAt: string;
            /**
             * Lastseenat
             * Format: date-time
             */
            lastSeenAt: string;
        };
        /**
         * PropertyMarket
         * @description Notarised sales of the property's type in its municipality.
         */
        PropertyMarket: {
            /** Medianpricem2 */
            medianPriceM2: number;
            /** Samplecount */
            sampleCount: number;
            /**
             * Periodfrom
             * Format: date
             */
            periodFrom: string;
            /**
             * Periodto
             * Format: date
             */
            periodTo: string;
        };
        /** PropertyPage */
        PropertyPage: {
            /** Items */
            items: components["schemas"]["Property"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * PropertyStatus
         * @enum {string}
         */
        PropertyStatus: "active" | "gone";
        /**
         * PropertyType
         * @enum {string}
         */
        PropertyType: "apartment" | "house" | "land_with_building" | "commercial" | "building";
        /** ProviderSignIn */
        ProviderSignIn: {
            /** Idtoken */
            idToken: string;
            /**
             * Disclaimeraccepted
             * @description Must be true when the sign-in creates an account.
             */
            disclaimerAccepted?: boolean | null;
        };
        /** Registration */
        Registration: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /**
             * Password
             * @description At most 72 bytes in UTF-8.
             */
            password: string;
            /** Disclaimeraccepted */
            disclaimerAccepted: boolean;
        };
        /**
         * RentalMode
         * @enum {string}
         */
        RentalMode: "unfurnished" | "furnished" | "unknown";
        /**
         * SaleRestriction
         * @description Why the asking price is not the price of a property that the buyer can let freely.
         * @enum {string}
         */
        SaleRestriction: "life_annuity" | "bare_ownership" | "deferred_sale" | "managed_residence" | "auction" | "implausible_price";
        /** Scenario */
        Scenario: {
            /**
             * Propertyid
             * Format: uuid
             */
            propertyId: string;
            /** Priceoffered */
            priceOffered: number | null;
            /** Monthlyrent */
            monthlyRent: number | null;
            /** Renovationcost */
            renovationCost: number | null;
            /** Monthlycharges */
            monthlyCharges: number | null;
            /** Propertytax */
            propertyTax: number | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** ScenarioPage */
        ScenarioPage: {
            /** Items */
            items: components["schemas"]["Scenario"][];
            /** Nextcursor */
            nextCursor: string | null;
        };
        /**
         * ScenarioUpdate
         * @description Replaces the whole scenario. A null or absent figure keeps the property's own value.
         */
        ScenarioUpdate: {
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt?: string;
            /** Priceoffered */
            priceOffered?: number | null;
            /** Monthlyrent */
            monthlyRent?: number | null;
            /** Renovationcost */
            renovationCost?: number | null;
            /** Monthlycharges */
            monthlyCharges?: number | null;
            /** Propertytax */
            propertyTax?: number | null;
        };
        /** SearchArea */
        SearchArea: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Citycode */
            cityCode: string;
            /** Cityname */
            cityName: string;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /** Radiuskm */
            radiusKm: number;
            /** Propertytypes */
            propertyTypes: components["schemas"]["PropertyType"][];
            /** Hideunderoffer */
            hideUnderOffer: boolean;
            /** Hiderenovation */
            hideRenovation: boolean;
            /** Maxprice */
            maxPrice: number | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** SearchAreaUpdate */
        SearchAreaUpdate: {
            /**
             * Citycode
             * @example 2A004
             */
            cityCode: string;
            /** Radiuskm */
            radiusKm: number;
            /**
             * Hideunderoffer
             * @default false
             */
            hideUnderOffer: boolean;
            /**
             * Hiderenovation
             * @default false
             */
            hideRenovation: boolean;
            /** Maxprice */
            maxPrice?: number | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt?: string;
            /** Propertytypes */
            propertyTypes?: components["schemas"]["PropertyType"][];
        };
        /** SessionSummary */
        SessionSummary: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Lastusedat
             * Format: date-time
             */
            lastUsedAt: string;
        };
        /** SkippedFeedRow */
        SkippedFeedRow: {
            /** Linenumber */
            lineNumber: number | null;
            /** Reason */
            reason: string;
            /** Detail */
            detail: string;
        };
        /** SourceRef */
        SourceRef: {
            /** Platform */
            platform: string;
            /** Externalid */
            externalId: string;
            /** Url */
            url: string | null;
            /**
             * Lastseenat
             * Format: date-time
             */
            lastSeenAt: string;
        };
        /** StackCount */
        StackCount: {
            /** Totalcount */
            totalCount: number;
        };
        /** StackPage */
        StackPage: {
            /** Items */
            items: components["schemas"]["StackProperty"][];
            /** Nextcursor */
            nextCursor: string | null;
            /**
             * Totalcount
             * @description Undecided properties that match the filters, whatever the cursor.
             */
            totalCount: number;
            /**
             * Iscatalogueempty
             * @description The server has no active property in any area.
             */
            isCatalogueEmpty: boolean;
        };
        /** StackProperty */
        StackProperty: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            status: components["schemas"]["PropertyStatus"];
            type: components["schemas"]["PropertyType"];
            /** Price */
            price: number;
            /** Previousprice */
            previousPrice: number | null;
            /**
             * Pricehistory
             * @description Oldest first; the last element holds the current price.
             */
            priceHistory: components["schemas"]["PricePoint"][];
            /** Surfacem2 */
            surfaceM2: number | null;
            /** Rooms */
            rooms: number | null;
            /** Bedrooms */
            bedrooms: number | null;
            /** Lat */
            lat: number;
            /** Lon */
            lon: number;
            /** Ispositionapproximate */
            isPositionApproximate: boolean;
            /** Citycode */
            cityCode: string;
            /** Cityname */
            cityName: string;
            constructionPeriod: components["schemas"]["ConstructionPeriod"];
            energyClass: components["schemas"]["EnergyClass"];
            ghgClass: components["schemas"]["EnergyClass"];
            /** Underoffer */
            underOffer: boolean;
            rentalMode: components["schemas"]["RentalMode"];
            /** Needsrenovation */
            needsRenovation: boolean;
            /** Istenanted */
            isTenanted: boolean;
            saleRestriction: components["schemas"]["SaleRestriction"] | null;
            /** Photos */
            photos: string[];
            /** Monthlycharges */
            monthlyCharges: number | null;
            /**
             * Propertytax
             * @description Per year.
             */
            propertyTax: number | null;
            /** Estrentmonthly */
            estRentMonthly: number | null;
            /** Estimatedfields */
            estimatedFields: components["schemas"]["EstimatedField"][];
            market: components["schemas"]["PropertyMarket"] | null;
            /** Sourcerefs */
            sourceRefs: components["schemas"]["SourceRef"][];
            /**
             * Firstseenat
             * Format: date-time
             */
            firstSeenAt: string;
            /**
             * Lastseenat
             * Format: date-time
             */
            lastSeenAt: string;
            /**
             * Score
             * @description From 0 to 100 for the user's profile; null when an input is unknown.
             */
            score: number | null;
        };
        /**
         * TaxRegime
         * @enum {string}
         */
        TaxRegime: "unfurnished" | "furnished";
        /**
         * Theme
         * @enum {string}
         */
        Theme: "system" | "light" | "dark";
        /** User */
        User: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            authProvider: components["schemas"]["AuthProvider"];
            /** Isemailverified */
            isEmailVerified: boolean;
            /** Isonboarded */
            isOnboarded: boolean;
            theme: components["schemas"]["Theme"];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Disclaimeracceptedat
             * Format: date-time
             */
            disclaimerAcceptedAt: string;
            /**
             * Updatedat
             * Format: date-time
             * @description When the theme was last edited.
             */
            updatedAt: string;
        };
        /** ChangedEvent */
        ChangedEvent: {
            /**
             * Type
             * @constant
             */
            type: "changed";
            resource: components["schemas"]["EventResource"];
        };
        /**
         * EventResource
         * @enum {string}
         */
        EventResource: "decisions" | "profile" | "area" | "account" | "scenarios" | "notes" | "catalogue";
        /**
         * EventSubscription
         * @description The first message of a client on `/events`.
         */
        EventSubscription: {
            /** Token */
            token: string;
        };
        /**
         * ReadyEvent
         * @description The socket is authenticated, and reports every change from now on.
         */
        ReadyEvent: {
            /**
             * Type
             * @constant
             */
            type: "ready";
        };
        /**
         * ResyncEvent
         * @description Events may have been lost: the client must fetch every resource again.
         */
        ResyncEvent: {
            /**
             * Type
             * @constant
             */
            type: "resync";
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    register_user: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Registration"];
            };
        };
        responses: {
            /** @description Successful Response */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthSession"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_with_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordSignIn"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthSession"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_in_with_provider: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProviderSignIn"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuthSession"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_verification_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MailRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_password_reset_email: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MailRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountExport"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    show_verification_page: {
        parameters: {
            query?: {
                code?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_verification_page: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/x-www-form-urlencoded": components["schemas"]["Body_submit_verification_page"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    show_password_reset_page: {
        parameters: {
            query?: {
                code?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_password_reset_page: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/x-www-form-urlencoded": components["schemas"]["Body_submit_password_reset_page"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    show_deletion_page: {
        parameters: {
            query?: {
                code?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_deletion_page: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/x-www-form-urlencoded": components["schemas"]["Body_submit_deletion_page"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FinancingProfile"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FinancingProfileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FinancingProfile"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_area: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SearchArea"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_area: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SearchAreaUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SearchArea"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_cities: {
        parameters: {
            query?: {
                q?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CityPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_stack: {
        parameters: {
            query: {
                cityCode: string;
                radiusKm: number;
                hideUnderOffer?: boolean;
                hideRenovation?: boolean;
                maxPrice?: number | null;
                types?: components["schemas"]["PropertyType"][];
                cursor?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StackPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    count_stack: {
        parameters: {
            query: {
                cityCode: string;
                radiusKm: number;
                hideUnderOffer?: boolean;
                hideRenovation?: boolean;
                maxPrice?: number | null;
                types?: components["schemas"]["PropertyType"][];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StackCount"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_stack_pins: {
        parameters: {
            query: {
                cityCode: string;
                radiusKm: number;
                hideUnderOffer?: boolean;
                hideRenovation?: boolean;
                maxPrice?: number | null;
                types?: components["schemas"]["PropertyType"][];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PinPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_properties: {
        parameters: {
            query: {
                ids: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PropertyPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_property: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Property"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_market_stat: {
        parameters: {
            query: {
                cityCode: string;
                type: components["schemas"]["PropertyType"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MarketStat"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_comparable_sales: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ComparableSalePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_decisions: {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DecisionPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_decisions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DecisionBatch"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DecisionBatchResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_scenarios: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScenarioPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_scenario: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ScenarioUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Scenario"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_notes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_note: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                propertyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NoteUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Note"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_feed: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                platform: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FeedReport"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
