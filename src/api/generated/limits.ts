// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const LIMITS = {
  "email": {
    "maxLength": 254
  },
  "password": {
    "minLength": 10,
    "maxBytes": 72
  },
  "profile": {
    "downPayment": {
      "min": 0,
      "max": 10000000
    },
    "loanRatePct": {
      "min": 0,
      "max": 20
    },
    "termYears": {
      "min": 5,
      "max": 30
    },
    "insuranceRatePct": {
      "min": 0,
      "max": 5
    },
    "notaryFeesPct": {
      "min": 0,
      "max": 20
    },
    "marginalTaxRatePct": {
      "min": 0,
      "max": 75
    },
    "vacancyMonths": {
      "min": 0,
      "max": 6
    },
    "holdYears": {
      "min": 1,
      "max": 30
    },
    "priceGrowthPct": {
      "min": -10,
      "max": 20
    }
  },
  "area": {
    "cityCode": {
      "maxLength": 5
    },
    "radiusKm": {
      "min": 1,
      "max": 100
    },
    "maxPrice": {
      "min": 1,
      "max": 1000000000
    },
    "propertyTypes": {
      "maxItems": 5
    }
  },
  "scenario": {
    "priceOffered": {
      "min": 1000,
      "max": 100000000
    },
    "monthlyRent": {
      "min": 0,
      "max": 100000
    },
    "renovationCost": {
      "min": 0,
      "max": 10000000
    },
    "monthlyCharges": {
      "min": 0,
      "max": 50000
    },
    "propertyTax": {
      "min": 0,
      "max": 500000
    }
  },
  "note": {
    "text": {
      "maxLength": 2000
    }
  },
  "decisionBatch": {
    "decisions": {
      "maxItems": 500
    }
  },
  "cityQuery": {
    "q": {
      "maxLength": 100
    }
  },
  "propertyQuery": {
    "ids": {
      "maxItems": 100
    }
  }
} as const;
