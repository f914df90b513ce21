/** The form values of a job's vehicle. */
export function getJobVehicle(job) {
  return { vehicleReg: job.vehicleReg, trailerReg: job.trailerReg ?? '' };
}

/** The form values of the vehicle of a driver's last job; blank for a new driver. */
export function getLastVehicle(driver) {
  return { vehicleReg: driver.lastVehicleReg ?? '', trailerReg: driver.lastTrailerReg ?? '' };
}

/** The API's fields for `driver` in `vehicle`, which holds form values. */
export function buildAssignment(driver, vehicle) {
  return {
    driverId: driver.id,
    vehicleReg: vehicle.vehicleReg.trim(),
    trailerReg: vehicle.trailerReg.trim() || null,
  };
}
